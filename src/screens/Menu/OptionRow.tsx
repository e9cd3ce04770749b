import { useState, type ReactElement } from 'react';

import { ListRow, OptionSheet, type IconName, type SelectOption } from '@/components/base';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value extends string | null>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

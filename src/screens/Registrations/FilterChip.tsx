import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionSheet, type SelectOption } from '@/components/base';

interface FilterChipProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Opens its options, or removes the filter when one is chosen. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation('list');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  if (selectedOption) {
    return (
      <Chip
        selected
        label={selectedOption.label}
        accessibilityLabel={t('filters.remove', { name: selectedOption.label })}
        trailingIcon="close"
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

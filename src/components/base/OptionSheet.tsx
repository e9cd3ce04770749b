import type { ReactElement } from 'react';

import type { Tone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const selectOption = (option: SelectOption<Value>) => {
    sheetProps.onClose();
    onSelect(option.value);
  };

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            iconTone={option.iconTone}
            trailing={
              option.value === value ? (
                <Icon name="radiobox-marked" tone="primary" />
              ) : (
                <Icon name="radiobox-blank" tone="muted" />
              )
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

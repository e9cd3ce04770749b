import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { ChooseOptions } from './useDialogs';

interface DialogProps {
  options: ChooseOptions<string>;
  /** Receives the index in `choices`, or null when the user cancels. */
  onAnswer: (choiceIndex: number | null) => void;
}

export function Dialog({ options, onAnswer }: DialogProps): ReactElement {
  const { t } = useTranslation('common');
  const { title, message, choices, cancelLabel = t('actions.cancel') } = options;
  const cancelDialog = () => onAnswer(null);
  const isMenu = choices.some(({ icon }) => icon !== undefined);

  return (
    <Sheet visible title={title} onClose={cancelDialog}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {isMenu ? (
        <ListGroup>
          {choices.map(({ value, label, variant, icon }, index) => (
            <ListRow
              key={value}
              icon={icon}
              iconTone={variant === 'danger' ? 'danger' : undefined}
              title={variant === 'danger' ? <Text tone="danger">{label}</Text> : label}
              trailing={null}
              onPress={() => onAnswer(index)}
            />
          ))}
        </ListGroup>
      ) : (
        choices.map(({ value, label, variant }, index) => (
          <Button
            key={value}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
            onPress={() => onAnswer(index)}
          />
        ))
      )}
      {choices.length > 0 ? (
        <Button variant="text" label={cancelLabel} onPress={cancelDialog} />
      ) : (
        <Button label={t('actions.ok')} onPress={cancelDialog} />
      )}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '@/styles';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <Input
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} tone="muted" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('actions.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ clearButton: { marginRight: -spacing.md } }));

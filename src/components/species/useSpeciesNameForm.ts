import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH } from '@common/limits.ts';

import { cleanText } from '@/domain/input/text';

interface SpeciesNameForm {
  fieldProps: { value: string; onChangeText: (text: string) => void; error: string | null };
  /** The text with its white space collapsed. */
  name: string;
  isChanged: boolean;
  /** Shows the field's error, if any, and returns whether `name` can be saved. */
  validateName: () => boolean;
}

/** The state of a field for an alias or a typed species name. */
export function useSpeciesNameForm(initialName: string, isRequired: boolean): SpeciesNameForm {
  const { t } = useTranslation('species');
  const [value, setValue] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = cleanText(value).replace(/\s+/g, ' ');
  const isMissing = isRequired && name === '';
  const isTooLong = name.length > MAX_LABEL_LENGTH;

  function getError(): string | null {
    if (isTooLong) return t('nameTooLong', { maxLength: MAX_LABEL_LENGTH });
    return isMissing && wasSubmitted ? t('unlisted.nameRequired') : null;
  }

  return {
    fieldProps: { value, onChangeText: setValue, error: getError() },
    name,
    isChanged: value !== initialName,
    validateName() {
      setWasSubmitted(true);
      return !isMissing && !isTooLong;
    },
  };
}

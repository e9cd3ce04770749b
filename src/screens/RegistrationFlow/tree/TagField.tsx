import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH } from '@common/limits.ts';

import { Chip, Row, TextField } from '@/components/base';
import { isTagTooLong } from '@/domain/draft/treeDraft';
import { isRepeatedTag, suggestNextTag, type UsedTag } from '@/domain/input/tags';

interface TagFieldProps {
  tag: string;
  /** Newest first. */
  otherTags: UsedTag[];
  onChange: (tag: string) => void;
}

export function TagField({ tag, otherTags, onChange }: TagFieldProps): ReactElement {
  const { t } = useTranslation('register');
  // A colleague's next tag is the one that their phone is about to use.
  const nextTag = suggestNextTag(otherTags.find((other) => other.isOwn)?.tag ?? '');

  return (
    <>
      <TextField
        label={t('tree.tag')}
        value={tag}
        onChangeText={onChange}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        hint={isRepeatedTag(tag, otherTags) ? t('tree.repeatedTag', { tag }) : undefined}
        hintTone="warning"
        error={isTagTooLong(tag) ? t('tree.tagTooLong', { max: MAX_LABEL_LENGTH }) : null}
      />
      {tag === '' && nextTag && (
        <Row>
          <Chip
            icon="tag-outline"
            label={t('tree.useTag', { tag: nextTag })}
            onPress={() => onChange(nextTag)}
          />
        </Row>
      )}
    </>
  );
}

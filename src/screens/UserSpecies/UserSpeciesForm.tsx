import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, TextField, useDialogs } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import { SpeciesPictureField } from '@/components/species/SpeciesPictureField';
import { useSpeciesNameForm } from '@/components/species/useSpeciesNameForm';
import { useEditorExit } from '@/components/useEditorExit';
import type { UserSpecies } from '@/domain/species/species';
import { useRemoveUserSpecies, useRenameUserSpecies } from '@/hooks/useSpeciesMutations';

import { SpeciesSummary } from './SpeciesSummary';

interface UserSpeciesFormProps {
  entry: UserSpecies;
  header: ReactNode;
}

/** Edits the alias of a catalogue species, or the typed name of an unlisted one. */
export function UserSpeciesForm({ entry, header }: UserSpeciesFormProps): ReactElement {
  const { t } = useTranslation(['species', 'common']);
  const navigation = useNavigation();
  const { askConfirmation, showSaveFailure } = useDialogs();
  const renameSpecies = useRenameUserSpecies();
  const removeSpecies = useRemoveUserSpecies();
  const isUnlisted = entry.speciesId === null;
  const form = useSpeciesNameForm(entry.speciesName ?? entry.alias ?? '', isUnlisted);

  useEditorExit({
    isChanged: form.isChanged,
    isFinished: renameSpecies.isSuccess || removeSpecies.isSuccess,
    closeScreen: navigation.goBack,
  });

  function saveName(): void {
    if (!form.validateName()) return;
    const names = isUnlisted
      ? { alias: null, speciesName: form.name }
      : { alias: form.name || null, speciesName: null };
    renameSpecies.mutate({ id: entry.id, ...names }, { onError: showSaveFailure });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('entry.removeTitle', { name: getSpeciesLabel(entry) }),
      message: t('entry.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) removeSpecies.mutate(entry.id, { onError: showSaveFailure });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common:actions.save')}
          busy={renameSpecies.isPending}
          onPress={saveName}
        />
      }
    >
      <SpeciesSummary entry={entry} />
      <TextField
        label={t(isUnlisted ? 'unlisted.nameLabel' : 'entry.aliasLabel')}
        hint={t(isUnlisted ? 'entry.renameHint' : 'entry.aliasHint')}
        placeholder={t('entry.aliasPlaceholder')}
        autoCorrect={false}
        {...form.fieldProps}
      />
      <SpeciesPictureField userSpeciesId={entry.id} />
      <Button
        variant="dangerText"
        icon="star-off-outline"
        label={t('entry.remove')}
        onPress={() => void confirmRemoval()}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { MAX_PHOTOS_PER_MEASUREMENT } from '@common/limits.ts';

import { PhotoField } from '@/components/photos/PhotoField';
import { SizeFields } from '@/components/SizeFields';
import type { TreeDraft } from '@/domain/draft/treeDraft';
import type { UsedTag } from '@/domain/input/tags';
import type { NamedSpecies } from '@/domain/registration';

import { SpeciesField } from './SpeciesField';
import { TagField } from './TagField';

interface TreeFieldsProps {
  registrationId: string;
  tree: TreeDraft;
  onChange: (tree: TreeDraft) => void;
  showsErrors: boolean;
  suggestedSpecies: NamedSpecies[];
  speciesWarning?: string;
  /** Newest first. */
  otherTags: UsedTag[];
}

/** The fields that a single tree and a sample tree share. */
export function TreeFields({
  registrationId,
  tree,
  onChange,
  showsErrors,
  suggestedSpecies,
  speciesWarning,
  otherTags,
}: TreeFieldsProps): ReactElement {
  return (
    <>
      <SpeciesField
        species={tree.species}
        suggestions={suggestedSpecies}
        warning={speciesWarning}
        showsError={showsErrors}
        onChange={(species) => onChange({ ...tree, species })}
      />
      <SizeFields
        heightText={tree.heightText}
        diameterText={tree.diameterText}
        units={tree.units}
        showsErrors={showsErrors}
        onChange={(changes) => onChange({ ...tree, ...changes })}
      />
      <TagField
        tag={tree.tag}
        otherTags={otherTags}
        onChange={(tag) => onChange({ ...tree, tag })}
      />
      <PhotoField
        ownerRef={tree.measurementId}
        registrationId={registrationId}
        maxCount={MAX_PHOTOS_PER_MEASUREMENT}
      />
    </>
  );
}

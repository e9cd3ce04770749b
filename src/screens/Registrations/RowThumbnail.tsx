import type { ReactElement } from 'react';

import { IconTile } from '@/components/base';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { OutlineThumbnail } from '@/components/registration/OutlineThumbnail';
import type { Registration } from '@/domain/registration';
import { STATUS_TONES } from '@/styles';

const THUMBNAIL_SIZE = 60;

/** A planted area's outline, or a tree's latest photo that is on this phone. */
export function RowThumbnail({ registration }: { registration: Registration }): ReactElement {
  const tone = STATUS_TONES[registration.status];
  if (registration.type === 'multiple') {
    return <OutlineThumbnail ring={registration.polygon} tone={tone} size={THUMBNAIL_SIZE} />;
  }

  const measurements = registration.plantLocations[0]?.measurements ?? [];
  const photo = measurements
    .flatMap(({ photos }) => photos.find(({ fileName }) => fileName) ?? [])
    .at(-1);
  if (!photo) return <IconTile icon="sprout" tone={tone} size={THUMBNAIL_SIZE} />;
  return <PhotoImage photo={photo} style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }} />;
}

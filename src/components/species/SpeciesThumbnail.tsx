import type { ReactElement } from 'react';

import { IconTile } from '@/components/base';
import { PhotoImage } from '@/components/photos/PhotoImage';
import type { Photo } from '@/domain/registration';
import { useTheme } from '@/styles';

interface SpeciesThumbnailProps {
  photo: Photo | null;
  size: number;
}

export function SpeciesThumbnail({ photo, size }: SpeciesThumbnailProps): ReactElement {
  const { radii } = useTheme();
  if (!photo) return <IconTile icon="leaf" size={size} />;
  return <PhotoImage photo={photo} style={{ width: size, height: size, borderRadius: radii.sm }} />;
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Overlay, Row, Screen, ScreenHeader, Touchable } from '@/components/base';
import type { Photo } from '@/domain/registration';
import { createStyles } from '@/styles';

import { PhotoImage } from './PhotoImage';

export const PHOTO_TILE_SIZE = 88;

interface PhotoStripProps {
  photos: Photo[];
  /** Adds a Remove button to the full-screen view. */
  onRemove?: (photo: Photo) => void;
  /** Tiles that follow the photos. */
  children?: ReactNode;
}

/** Thumbnails that open at full size. */
export function PhotoStrip({ photos, onRemove, children }: PhotoStripProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);
  const closeViewer = () => setOpenPhotoId(null);

  return (
    <Row gap="sm" wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photoNumber', { number: index + 1 })}
          onPress={() => setOpenPhotoId(photo.id)}
        >
          <PhotoImage photo={photo} style={styles.tile} />
        </Touchable>
      ))}
      {children}
      {openPhoto && (
        <Overlay onClose={closeViewer}>
          <Screen
            scrollable={false}
            header={<ScreenHeader title={t('viewerTitle')} onClose={closeViewer} />}
            footer={
              onRemove && (
                <Button
                  variant="secondary"
                  icon="trash-can-outline"
                  label={t('common:actions.remove')}
                  onPress={() => onRemove(openPhoto)}
                />
              )
            }
          >
            <PhotoImage photo={openPhoto} size="full" style={styles.fullSize} />
          </Screen>
        </Overlay>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  fullSize: { flex: 1, borderRadius: 0 },
}));

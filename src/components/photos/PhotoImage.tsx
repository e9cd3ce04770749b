import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base';
import type { Photo } from '@/domain/registration';
import { useRemotePhoto } from '@/hooks/useRemotePhoto';
import { createStyles, useTheme } from '@/styles';

interface PhotoImageProps {
  photo: Photo;
  /** `thumbnail` fills its frame; `full` shows the whole photo. */
  size?: 'thumbnail' | 'full';
  /** Sets the frame's dimensions. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, size = 'thumbnail', style }: PhotoImageProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, isLoading } = useRemotePhoto(photo, size);
  // A URI instead of a flag, because a recycled list row receives another photo.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={photo.id}
          contentFit={size === 'full' ? 'contain' : 'cover'}
          accessibilityLabel={t('viewerTitle')}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : isLoading ? (
        <ActivityIndicator color={colors.muted} />
      ) : (
        <View accessible role="img" aria-label={t('unavailable')}>
          <Icon name="image-off-outline" tone="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  image: { width: '100%', height: '100%' },
}));

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard, IconButton, Note, Screen, Text } from '@/components/base';
import { RegistrationMap } from '@/components/map/RegistrationMap';
import { createStyles, useTheme } from '@/styles';

interface MapDetailScreenProps {
  /** Shown in the top bar once the map has scrolled away. */
  title: string;
  map: Omit<ComponentProps<typeof RegistrationMap>, 'padding'>;
  onShowActions?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

const MAX_MAP_HEIGHT = 240;
const TOP_BAR_HEIGHT = 64;

/** A map that scrolls away with the content, under buttons that stay. */
export function MapDetailScreen({
  title,
  map,
  onShowActions,
  footer,
  children,
}: MapDetailScreenProps): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { spacing } = useTheme();
  const insetTop = useSafeAreaInsets().top;
  const mapHeight = Math.min(MAX_MAP_HEIGHT, useWindowDimensions().height * 0.3);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const buttonVariant = isMapHidden ? 'plain' : 'floating';
  const padding = useMemo(
    () => ({ top: insetTop, bottom: spacing.xl, left: 0, right: 0 }),
    [insetTop, spacing],
  );

  return (
    <Screen
      extendsUnderStatusBar
      scrollable={false}
      footer={
        footer && (
          <>
            {footer}
            {/* The Save or Done button of the previous screen was at the footer's position. */}
            {isFocused && <DoubleTapGuard />}
          </>
        )
      }
    >
      <View style={[styles.topBar, { paddingTop: insetTop }, isMapHidden && styles.opaqueTopBar]}>
        <IconButton
          variant={buttonVariant}
          icon="arrow-left"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
          style={styles.button}
        />
        {isMapHidden && (
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {onShowActions && (
          <IconButton
            variant={buttonVariant}
            icon="dots-vertical"
            label={t('common:actions.more')}
            onPress={onShowActions}
            style={styles.button}
          />
        )}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - TOP_BAR_HEIGHT - spacing.xl)
        }
      >
        <View style={[styles.map, { height: insetTop + mapHeight }]}>
          {map.point || map.polygon?.length ? (
            <RegistrationMap {...map} padding={padding} />
          ) : (
            <View style={styles.noMap}>
              <Note icon="map-marker-off-outline" text={t('noMap')} />
            </View>
          )}
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, map, radii, shadows, spacing }) => ({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  opaqueTopBar: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
    pointerEvents: 'auto',
  },
  button: { marginVertical: spacing.sm },
  title: { flex: 1 },
  map: { backgroundColor: map.background },
  noMap: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: {
    gap: spacing.lg,
    marginTop: -spacing.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
  },
}));

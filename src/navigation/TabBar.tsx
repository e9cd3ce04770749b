import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/base';
import { createStyles } from '@/styles';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Registrations: { selected: 'format-list-bulleted', unselected: 'format-list-bulleted' },
  Species: { selected: 'leaf', unselected: 'leaf' },
  Menu: { selected: 'menu', unselected: 'menu' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  // Enlarged labels do not fit tabs of equal width.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, { flexBasis }]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                tone={isSelected ? 'primary' : 'muted'}
              />
            </View>
            <Text
              variant="badge"
              tone={isSelected ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.tint },
}));

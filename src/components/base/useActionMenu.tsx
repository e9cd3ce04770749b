import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import { useDialogs } from './useDialogs';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onSelect: () => void;
}

/** Returns a function that opens the platform's action sheet in the app's theme. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => void {
  const { t } = useTranslation('common');
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, isDark, radii, spacing, textVariants } = useTheme();
  const insets = useSafeAreaInsets();
  const { askChoice } = useDialogs();
  const isMotionReduced = useReducedMotion();

  async function showDialog(title: string, actions: MenuAction[]): Promise<void> {
    const selectedLabel = await askChoice({
      title,
      choices: actions.map(({ label, icon, destructive }) => ({
        value: label,
        label,
        icon,
        variant: destructive ? 'danger' : 'secondary',
      })),
    });
    actions.find(({ label }) => label === selectedLabel)?.onSelect();
  }

  return (title, actions) => {
    // On Android the library slides its sheet in, and has no option to turn that off.
    if (isMotionReduced) return void showDialog(title, actions);
    const items: Omit<MenuAction, 'onSelect'>[] = [
      ...actions,
      { label: t('actions.cancel'), icon: 'close' },
    ];
    showActionSheetWithOptions(
      {
        title,
        options: items.map(({ label }) => label),
        icons: items.map(({ label, icon, destructive }) => (
          <Icon key={label} name={icon} tone={destructive ? 'danger' : 'muted'} />
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: items.flatMap(({ destructive }, index) =>
          destructive ? [index] : [],
        ),
        destructiveColor: colors.danger,
        userInterfaceStyle: isDark ? 'dark' : 'light',
        textStyle: { ...textVariants.body, color: colors.text },
        titleTextStyle: { ...textVariants.heading, color: colors.heading },
        containerStyle: {
          paddingTop: spacing.xs,
          paddingBottom: insets.bottom,
          borderTopLeftRadius: radii.xl,
          borderTopRightRadius: radii.xl,
          backgroundColor: colors.card,
        },
      },
      (index = actions.length) => actions[index]?.onSelect(),
    );
  };
}

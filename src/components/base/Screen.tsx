import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/styles';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface ScreenProps extends ScreenBodyProps {
  /** Usually a `ScreenHeader`. It does not scroll. */
  header?: ReactNode;
  /** The primary action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Lets the content, such as a map, extend under the status bar. */
  extendsUnderStatusBar?: boolean;
}

export function Screen({
  header,
  footer,
  extendsUnderStatusBar,
  ...bodyProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    // The negative offset lets the keyboard cover the bottom inset, which holds no content.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, !extendsUnderStatusBar && { paddingTop: insets.top }]}
    >
      {header}
      <ScreenBody {...bodyProps} bottomInset={footer ? 0 : insets.bottom} />
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

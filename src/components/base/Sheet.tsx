import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/styles';

import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useTitleFocus } from './screenReader';
import { Text } from './Text';

// Reanimated skips entering animations when the system asks for reduced motion.
const ENTERING_DURATION_MS = 160;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  /** Pass false when `children` hold their own list. The sheet then takes the full height. */
  scrollable?: boolean;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scrollable = true,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(ENTERING_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Pressable aria-hidden onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          entering={FadeInDown.duration(ENTERING_DURATION_MS)}
          style={[styles.sheet, !scrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <SheetTitle title={title} />
            <IconButton icon="close" tone="muted" label={t('actions.close')} onPress={onClose} />
          </View>
          {scrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard key={title} />
    </Overlay>
  );
}

function SheetTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const titleRef = useTitleFocus(title);
  return (
    <Text ref={titleRef} role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', padding: spacing.sm, paddingBottom: 0, paddingLeft: spacing.lg },
  title: { flex: 1, paddingVertical: 10 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));

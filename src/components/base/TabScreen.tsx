import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** An `IconButton` beside the title. */
  trailing?: ReactNode;
}

/** A screen with a large title. The tab bar below it covers the bottom inset. */
export function TabScreen({ title, trailing, ...bodyProps }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      <ScreenBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
}));

import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { ErrorState } from './ErrorState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));

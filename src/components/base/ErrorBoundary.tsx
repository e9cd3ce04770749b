import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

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
  return (
    <Screen scrollable={false}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </Screen>
  );
}

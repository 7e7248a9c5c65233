import { Component, type ReactNode } from 'react';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function FailedScreen({ onRetry }: { onRetry: () => void }) {
  const t = useCommonText();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        testID="failed-to-show"
        art="offline"
        title={t('failedTitle')}
        message={t('crashedMessage')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Keeps one screen's fault from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    return this.state.hasCrashed ? (
      <FailedScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

import { ErrorState, Screen } from '@quintet/design';
import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';

/** Offers a fresh start instead of a blank screen when rendering throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          headingLevel={1}
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          retryLabel={i18n.t('common.retry')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

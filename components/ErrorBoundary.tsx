import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette } from '@/theme';

import { EmptyView } from './EmptyView';

interface ErrorFallbackProps {
  onRetry: () => void;
}

function ErrorFallback({ onRetry }: ErrorFallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.renderError.title')}
      message={t('common.renderError.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      style={styles.fallback}
    />
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with a screen that can mount them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: palette.background },
});

import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../lib/queryCache';
import { useTheme } from '../theme';
import { Column, EmptyState } from './ui';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-octagon"
        tone="danger"
        title={t('common.errorTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: onRestart }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // Cached data can be the cause. The session and unresolved payments are stored elsewhere.
  restart = () => {
    queryClient.clear();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}

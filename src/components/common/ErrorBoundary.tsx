import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';

import { useTheme } from '@/providers/ThemeProvider';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Does not use Screen, so that it renders without any provider. */
function CrashFallback({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), icon: 'refresh', onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** Restarting mounts `children` again, so a navigator inside returns to its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 64 },
});

import { onlineManager } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/states';
import { space } from '@/constants/layout';
import { queryClient } from '@/lib/offline/query-client';
import { useTheme } from '@/lib/theme/theme';

function WayBack({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('errors');
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <EmptyState
        icon="nights-stay"
        title={t('crash.title')}
        message={t('crash.body')}
        action={{ label: t('crash.action'), onPress }}
      />
    </ScrollView>
  );
}

/** A screen that cannot be drawn gives way to a fresh start. Whatever is playing carries on. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  startAgain = () => {
    // The cause may be in the stored cache, and would come back with it. Offline, it is all that the family has.
    if (onlineManager.isOnline()) queryClient.removeQueries();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <WayBack onPress={this.startAgain} />;
  }
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center', padding: space.gutter } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoverArch } from '@/components/cover/cover-arch';
import { radius, space } from '@/constants/layout';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { checkConnection } from '@/lib/offline/connection';
import { useTheme } from '@/lib/theme/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { ProgressRing } from './progress';
import { Text } from './text';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  loading?: boolean;
}

interface EmptyStateProps {
  title: string;
  message: string;
  action?: Action;
  otherAction?: Action;
  /** Shown in place of the picture. */
  icon?: IconName;
  /** Any text: the picture is drawn from it, as a cover is from its story's id. */
  picture?: string;
}

export function EmptyState({
  title,
  message,
  action,
  otherAction,
  icon,
  picture = 'no-stories',
}: EmptyStateProps) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.centre}>
      {icon ? (
        <View style={[styles.badge, { backgroundColor: colors.selected }]}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      ) : (
        <CoverArch storyId={picture} width={Math.min(170, Math.round(height / 5))} />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.narrow}>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.narrow, styles.action]} />}
      {otherAction && <Button {...otherAction} variant="outline" style={styles.narrow} />}
    </View>
  );
}

export function LoadingState({ rows = 5 }: { rows?: number }) {
  const { t } = useTranslation();
  const bone = { backgroundColor: useTheme().colors.border };
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={rows === 0 && styles.centre}>
      {rows === 0 && <ProgressRing />}
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { opacity: 0.8 * (1 - row / (rows + 1)) }]}>
          <View style={[styles.picture, bone]} />
          <View style={styles.lines}>
            <View style={[styles.line, bone, { width: row % 2 ? '60%' : '78%' }]} />
            <View style={[styles.line, bone]} />
          </View>
        </View>
      ))}
    </View>
  );
}

function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('actions.tryAgain'), onPress: onRetry };
  return <EmptyState icon="nights-stay" title={t('errorTitle')} message={message} action={action} />;
}

export function OfflineState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const action = { label: t('actions.tryAgain'), onPress: checkConnection };
  return (
    <EmptyState
      icon="cloud-off"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      action={action}
    />
  );
}

/** Stands in for a query that has no data yet. */
export function PendingState({
  error,
  onRetry,
  rows,
}: {
  error: unknown;
  onRetry: () => void;
  rows?: number;
}) {
  const { errorText } = useErrorText();
  if (!useOnline()) return <OfflineState />;
  return error ? <ErrorState message={errorText(error)} onRetry={onRetry} /> : <LoadingState rows={rows} />;
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
  },
  badge: { width: 88, height: 88, borderRadius: 44, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: space.md },
  narrow: { width: '100%', maxWidth: 280 },
  action: { marginTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 7 },
  picture: { width: 56, height: 56, borderRadius: radius.button },
  lines: { flex: 1, gap: 10 },
  line: { width: '40%', height: 12, borderRadius: 6 },
});

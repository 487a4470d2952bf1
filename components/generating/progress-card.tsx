import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { space } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';

const icons = {
  queued: 'hourglass-empty',
  writing: 'edit',
  narrating: 'graphic-eq',
  offline: 'cloud-off',
} as const;
type Stage = keyof typeof icons;

export function StageRing({ stage }: { stage: Stage }) {
  return (
    <ProgressRing>
      <Icon name={icons[stage]} size={20} color="primary" />
    </ProgressRing>
  );
}

export function ProgressCard({ stage }: { stage: Stage }) {
  const { t } = useTranslation('create');
  const online = useOnline();
  const shown = online ? stage : 'offline';
  const title = t(`generating.${shown}`);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <StageRing stage={shown} />
      <View aria-live="polite" style={styles.words}>
        <Text weight="bold">{title}</Text>
        <Text variant="small" color="muted">
          {t(online ? 'generating.canLeave' : 'generating.offlineHint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});

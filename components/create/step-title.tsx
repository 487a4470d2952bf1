import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

export function StepTitle({ title, hint }: { title: string; hint?: string }) {
  useAnnouncement(title);
  return (
    <View aria-live="polite">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

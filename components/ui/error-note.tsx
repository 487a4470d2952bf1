import { View } from 'react-native';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorNote({ message }: { message: string }) {
  useAnnouncement(message);
  // On Android, `aria-live` works on a View and not on a Text.
  return (
    <View role="alert" aria-live="polite">
      <Text variant="small" color="danger">
        {message}
      </Text>
    </View>
  );
}

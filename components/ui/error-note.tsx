import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorNote({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger">
      {message}
    </Text>
  );
}

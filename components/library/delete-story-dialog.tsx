import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { useDeleteStory } from '@/hooks/use-story';
import { useStoryStream } from '@/hooks/use-story-stream';
import { isUnfinished } from '@/lib/offline/story-cache';
import { showToast } from '@/lib/stores/toast';
import type { StorySummary } from '@shared/contracts/stories';

interface DeleteStoryDialogProps {
  story: StorySummary;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteStoryDialog({ story, visible, onClose, onDeleted }: DeleteStoryDialogProps) {
  const { t } = useTranslation(['library', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const deletion = useDeleteStory();

  function close() {
    deletion.reset();
    onClose();
  }

  function finish() {
    onClose();
    onDeleted?.();
    showToast(t('delete.done'));
  }

  return (
    <Dialog
      visible={visible}
      title={t('delete.title')}
      confirmLabel={t('common:actions.delete')}
      destructive
      loading={deletion.isPending}
      confirmDisabled={!online}
      error={online && deletion.error ? errorText(deletion.error) : undefined}
      onConfirm={() => deletion.mutate(story.id, { onSuccess: finish })}
      onCancel={close}
    >
      {story.status === 'ready' && <Text color="muted">{t('delete.ready', { title: story.title })}</Text>}
      {story.status === 'failed' && <Text color="muted">{t('delete.failed')}</Text>}
      {visible && isUnfinished(story) && <RefundNote story={story} />}
      <OfflineBanner message={t('delete.offline')} />
    </Dialog>
  );
}

/** Follows the writing, so that the promise of a refund is withdrawn as the first paragraph arrives. */
function RefundNote({ story }: { story: StorySummary }) {
  const { t } = useTranslation('library');
  const hasBegun = useStoryStream(story.id).paragraphs.length > 0 || story.paragraphCount > 0;
  return <Text color="muted">{t(hasBegun ? 'delete.spent' : 'delete.refunded')}</Text>;
}

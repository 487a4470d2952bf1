import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Sheet, SheetAction } from '@/components/ui/sheet';
import { useHoldStory } from '@/hooks/use-follow-queue';
import { useIsKeptOffline } from '@/hooks/use-kept-audio';
import { useOnline } from '@/hooks/use-online';
import { audioNameOf } from '@/lib/playback/audio-cache';
import { keepStory } from '@/lib/playback/offline-stories';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';

import type { StorySheetProps } from './sheet-props';

export function ShareSheet({ story: { id, title, text }, visible, onClose }: StorySheetProps) {
  const { t } = useTranslation('player');
  const online = useOnline();
  const hasAudio = useIsKeptOffline(id) || online;
  const download = useMutation({ mutationFn: keepStory });
  const chosen = useRef<() => Promise<void>>(undefined);
  useHoldStory(visible);

  const close = () => {
    download.reset();
    onClose();
  };
  const choose = (share: () => Promise<void>) => {
    chosen.current = share;
    close();
  };
  // iOS will not show the system's sheet while ours is leaving.
  const shareChosen = () => {
    chosen.current?.().catch(() => showToast(t('share.failed')));
    chosen.current = undefined;
  };
  const shareAudio = () => services().sharing.shareAudio({ name: audioNameOf(id), title });
  const shareText = () => services().sharing.shareText({ title, text: `${title}\n\n${text}` });

  return (
    <Sheet visible={visible} onClose={close} onClosed={shareChosen} title={t('share.title')}>
      {!hasAudio && <Banner icon="cloud-off" message={t('share.audioNotKept')} />}
      {hasAudio && download.isError && <Banner tone="error" message={t('share.failed')} />}
      <SheetAction
        icon="headphones"
        label={t('share.audio')}
        description={t(download.isPending ? 'share.preparing' : 'share.audioHint')}
        disabled={!hasAudio || download.isPending}
        onPress={() => download.mutate(id, { onSuccess: () => choose(shareAudio) })}
      />
      <SheetAction
        icon="subject"
        label={t('share.text')}
        description={t('share.textHint')}
        onPress={() => choose(shareText)}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { useFavouriteStory } from '@/hooks/use-story';
import { showToast } from '@/lib/stores/toast';
import type { StorySummary } from '@shared/contracts/stories';

export function FavouriteButton({ story: { id, favourite } }: { story: StorySummary }) {
  const { t } = useTranslation(['player', 'library']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const { mutate } = useFavouriteStory();
  const toggle = () =>
    online
      ? mutate({ storyId: id, favourite: !favourite }, { onError: (error) => showToast(errorText(error)) })
      : showToast(t('problem.needsConnection'));
  return (
    <IconButton
      icon={favourite ? 'favorite' : 'favorite-border'}
      color={favourite ? 'primary' : 'text'}
      label={t(favourite ? 'library:actions.unfavourite' : 'library:actions.favourite')}
      onPress={toggle}
    />
  );
}

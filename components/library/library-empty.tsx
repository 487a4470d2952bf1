import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { useStartStory } from '@/hooks/use-start-story';

export function LibraryEmpty({ search, favourites }: { search: string; favourites: boolean }) {
  const { t } = useTranslation('library');
  const online = useOnline();
  const { startStory } = useStartStory();

  if (search.trim())
    return <EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />;
  if (favourites)
    return (
      <EmptyState
        icon="favorite-border"
        title={t('noFavourites.title')}
        message={t('noFavourites.message')}
      />
    );
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), disabled: !online, onPress: startStory }}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryEmpty } from '@/components/library/library-empty';
import { LibraryRow } from '@/components/library/library-row';
import { type StoryQuestion, StoryQuestions } from '@/components/library/story-questions';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { TabHeader } from '@/components/ui/header';
import { List } from '@/components/ui/list';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { LoadingState, PendingState } from '@/components/ui/states';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { useStories } from '@/hooks/use-stories';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const [search, setSearch] = useState('');
  const [favourites, setFavourites] = useState(false);
  const [question, ask] = useState<StoryQuestion>();
  const { stories, error, refetch, loadMore, isLoadingMore } = useStories({ search, favourites });

  const hasFilters = Boolean(stories?.length || search || favourites);
  const filter = (
    <Chip
      role="checkbox"
      icon={favourites ? 'favorite' : 'favorite-border'}
      label={t('favourites')}
      selected={favourites}
      onPress={() => setFavourites(!favourites)}
    />
  );
  const tools = (
    <>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      {stories && <OfflineBanner />}
      {stories && online && error && (
        <Banner
          tone="error"
          message={errorText(error)}
          action={{ label: t('common:actions.tryAgain'), onPress: refetch }}
        />
      )}
    </>
  );

  return (
    <Screen
      inTabs
      scroll={false}
      padded={false}
      header={<TabHeader title={t('common:tabs.library')} trailing={hasFilters && filter} />}
    >
      <List
        data={stories}
        renderItem={({ item }) => <LibraryRow story={item} onAsk={ask} />}
        ItemSeparatorComponent={null}
        onEndReached={loadMore}
        ListHeaderComponent={hasFilters ? tools : stories && <OfflineBanner />}
        ListEmptyComponent={
          stories ? (
            <LibraryEmpty search={search} favourites={favourites} />
          ) : (
            <PendingState error={error} onRetry={refetch} />
          )
        }
        ListFooterComponent={isLoadingMore ? <LoadingState rows={2} /> : null}
      />
      {question && (
        <StoryQuestions
          about={question.about}
          story={stories?.find(({ id }) => id === question.story.id) ?? question.story}
          onAsk={ask}
        />
      )}
    </Screen>
  );
}

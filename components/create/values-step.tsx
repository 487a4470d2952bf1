import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/choice-row';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { useDraft } from '@/hooks/use-draft';
import { formatList } from '@/lib/i18n/format';
import { useLanguage } from '@/lib/i18n/i18n';
import { chosenFirst } from '@/lib/stories/choices';
import { searchValues } from '@shared/catalogue';
import { limits } from '@shared/limits';

import { CategoryChips } from './category-chips';
import { StepScreen } from './step-screen';
import { StepTitle } from './step-title';
import { useLimitedChoice } from './use-limited-choice';

const capitalised = (word?: string) => word?.replace(/[a-z]/i, (letter) => letter.toUpperCase());

export function ValuesStep() {
  const { t } = useTranslation('create');
  const language = useLanguage();
  const { childNames } = useDraft();
  const { ids, toggle, wasRefused, tally } = useLimitedChoice('valueIds', limits.storyValues.max);
  const [category, setCategory] = useState<string>();
  // Chosen values lead the whole list, but only as it opens: no row moves from under a finger.
  const [{ query, leading }, setSearch] = useState({ query: '', leading: ids });

  function search(text: string) {
    setSearch({ query: text, leading: text ? [] : ids });
    setCategory(undefined);
  }

  // On a small phone, the keyboard leaves room for the field and its results alone.
  const needsRoom = useIsCramped() && query !== '';
  const found = chosenFirst(searchValues(query, language, category), leading);

  return (
    <StepScreen list tally={tally} hint={wasRefused ? t('values.limit') : undefined}>
      <List
        data={found}
        initialNumToRender={8}
        ListHeaderComponent={
          <>
            {!needsRoom && (
              <StepTitle
                title={t('values.title')}
                hint={t('values.hint', { names: formatList(childNames, language) })}
              />
            )}
            <SearchField
              label={t('values.search')}
              placeholder={t('values.searchPlaceholder')}
              value={query}
              onChangeText={search}
            />
            {!needsRoom && <CategoryChips selected={category} onChoose={setCategory} />}
          </>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            multiple
            label={item.labels[language]}
            // A transliteration spells the Arabic word, which an Arabic reader already has.
            description={language === 'ar' ? undefined : capitalised(item.transliteration)}
            selected={ids.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('values.noMatch')}
            message={t('values.noMatchHint')}
            action={{ label: t('values.showAll'), onPress: () => search('') }}
          />
        }
      />
    </StepScreen>
  );
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChildAvatar } from '@/components/children/child-avatar';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { List } from '@/components/ui/list';
import { EmptyState, PendingState } from '@/components/ui/states';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useChildren } from '@/hooks/use-children';
import { limits } from '@shared/limits';

import { StepScreen } from './step-screen';
import { StepTitle } from './step-title';
import { useLimitedChoice } from './use-limited-choice';

export function ChildrenStep() {
  const { t } = useTranslation(['create', 'children']);
  const navigation = useAppNavigation();
  const { data: children, error, refetch } = useChildren();
  const { ids, toggle, wasRefused, tally } = useLimitedChoice('childIds', limits.storyChildren.max);

  // A child who is added from here is meant for this story.
  const countBeforeAdding = useRef(Infinity);
  const tick = useEffectEvent(toggle);
  useEffect(() => {
    const added = children?.[countBeforeAdding.current];
    if (!added) return;
    countBeforeAdding.current = Infinity;
    tick(added.id);
  }, [children]);

  function addChild() {
    countBeforeAdding.current = children?.length ?? 0;
    navigation.navigate('ChildForm');
  }

  if (!children?.length) {
    return (
      <StepScreen>
        {children ? (
          <EmptyState
            picture="lullaby"
            title={t('children.title')}
            message={t('children:empty.message')}
            action={{ label: t('children:add'), onPress: addChild }}
          />
        ) : (
          <PendingState error={error} onRetry={refetch} rows={3} />
        )}
      </StepScreen>
    );
  }

  return (
    <StepScreen list tally={tally} hint={wasRefused ? t('children.limit') : undefined}>
      <List
        data={children}
        ListHeaderComponent={<StepTitle title={t('children.title')} hint={t('children.hint')} />}
        renderItem={({ item }) => (
          <ChoiceRow
            multiple
            label={item.name}
            description={t('children:age', { count: item.age })}
            picture={<ChildAvatar name={item.name} gender={item.gender} />}
            selected={ids.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListFooterComponent={
          <Button
            variant="outline"
            icon="add"
            label={t('children:add')}
            onPress={addChild}
            style={styles.add}
          />
        }
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ add: { marginTop: space.sm } });

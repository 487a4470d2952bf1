import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useChildren } from '@/hooks/use-children';
import { useOnline } from '@/hooks/use-online';
import { useStartStory } from '@/hooks/use-start-story';

export function FirstStory() {
  const { t } = useTranslation(['home', 'children']);
  const navigation = useAppNavigation();
  const disabled = !useOnline();
  const { startStory } = useStartStory();
  const needsChild = !useChildren().data?.length;

  const create = { label: t('create'), disabled, onPress: startStory };
  const addChild = { label: t('children:add'), disabled, onPress: () => navigation.navigate('ChildForm') };
  const prompt = needsChild
    ? { message: t('empty.needsChild'), action: addChild, otherAction: create }
    : { message: t('empty.ready'), action: create };
  return <EmptyState picture="twilight" title={t('empty.title')} {...prompt} />;
}

import { useTranslation } from 'react-i18next';

import { ChildCard } from '@/components/children/child-card';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/header';
import { List } from '@/components/ui/list';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { EmptyState, PendingState } from '@/components/ui/states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useChildren } from '@/hooks/use-children';
import { useOnline } from '@/hooks/use-online';

export function ChildrenScreen() {
  const { t } = useTranslation(['children', 'common']);
  const navigation = useAppNavigation();
  const online = useOnline();
  const { data: children, error, refetch } = useChildren();
  const add = { label: t('add'), disabled: !online, onPress: () => navigation.navigate('ChildForm') };

  return (
    <Screen
      inTabs
      scroll={false}
      padded={false}
      header={<TabHeader title={t('common:tabs.children')} />}
      footer={children?.length ? <Button {...add} icon="add" /> : null}
    >
      <List
        data={children}
        renderItem={({ item }) => (
          <ChildCard child={item} onPress={() => navigation.navigate('ChildForm', { childId: item.id })} />
        )}
        ListHeaderComponent={children && !online ? <OfflineBanner message={t('offline')} /> : null}
        ListEmptyComponent={
          children ? (
            <EmptyState
              picture="lullaby"
              title={t('empty.title')}
              message={t('empty.message')}
              action={add}
            />
          ) : (
            <PendingState error={error} onRetry={refetch} rows={3} />
          )
        }
      />
    </Screen>
  );
}

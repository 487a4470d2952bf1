import { useTranslation } from 'react-i18next';

import { Shop } from '@/components/store/shop';
import { StorePage } from '@/components/store/store-page';
import { Banner } from '@/components/ui/banner';
import type { ScreenProps } from '@/lib/routes';
import { services } from '@/lib/services';

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const { t } = useTranslation('store');
  const { billing } = services();
  const resumeCreate = route.params?.resumeCreate;

  if (!billing) {
    return (
      <StorePage>
        <Banner message={t('unavailable')} />
      </StorePage>
    );
  }
  return (
    <Shop
      billing={billing}
      notice={resumeCreate ? t('needsCredit') : undefined}
      onCredited={() => resumeCreate && navigation.popTo('Create')}
    />
  );
}

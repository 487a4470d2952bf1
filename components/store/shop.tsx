import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { useBuyPack, useProducts, useRestorePurchases } from '@/hooks/use-purchases';
import type { Billing } from '@/lib/billing';
import { showToast } from '@/lib/stores/toast';
import { packCredits, type ProductId } from '@shared/enums';

import { PackChoices } from './pack-choices';
import { StorePage } from './store-page';

interface Props {
  billing: Billing;
  /** Why the parent was brought here. */
  notice?: string;
  onCredited: () => void;
}

export function Shop({ billing, notice, onCredited }: Props) {
  const { t } = useTranslation(['store', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const products = useProducts(billing);
  const purchase = useBuyPack(billing);
  const restoring = useRestorePurchases(billing);
  const balance = useAccount().data?.creditBalance;
  const [balanceBefore, setBalanceBefore] = useState(balance);
  const [chosenId, setChosenId] = useState<ProductId>('pack_5');
  const chosen = products.data?.find(({ productId }) => productId === chosenId) ?? products.data?.[0];

  function thank(count: number) {
    showToast(t('added', { count }));
    onCredited();
  }

  function buy(productId: ProductId) {
    setBalanceBefore(balance);
    purchase.mutate(productId, {
      onSuccess: (outcome) => outcome.kind === 'credited' && thank(outcome.credits),
    });
  }

  const restore = () =>
    restoring.mutate(undefined, {
      onSuccess(count) {
        purchase.reset();
        if (count > 0) thank(count);
        else showToast(t('nothingToRestore'));
      },
      onError: (error) => showToast(errorText(error)),
    });

  const footer = chosen && (
    <>
      {purchase.isError && <Banner tone="error" message={errorText(purchase.error)} />}
      {purchase.data?.kind === 'declined' && <Banner tone="error" message={t('declined')} />}
      {purchase.data?.kind === 'delayed' && balance === balanceBefore && (
        <Banner tone="warning" message={t('delayed')} />
      )}
      <Button
        label={t('buy', { count: packCredits[chosen.productId], price: chosen.price })}
        disabled={!online}
        loading={purchase.isPending}
        onPress={() => buy(chosen.productId)}
      />
    </>
  );

  return (
    <StorePage footer={footer}>
      {notice && <Banner message={notice} />}
      {products.isPending && online && <LoadingState rows={2} />}
      {chosen ? (
        <>
          <Text role="heading" variant="small" weight="bold" color="muted">
            {t('packs')}
          </Text>
          <PackChoices products={products.data ?? []} selected={chosen.productId} onChoose={setChosenId} />
        </>
      ) : (
        !products.isPending && (
          <Banner
            tone="error"
            message={t('pricesFailed')}
            action={{ label: t('common:actions.retry'), onPress: products.refetch }}
          />
        )
      )}
      <Button
        variant="text"
        label={t('restore')}
        disabled={!online}
        loading={restoring.isPending}
        onPress={restore}
      />
    </StorePage>
  );
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Billing } from '@/lib/billing';
import { buyPack, deliverPaidPurchases } from '@/lib/purchases';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';
import type { ProductId } from '@shared/enums';

export const useProducts = (billing: Billing) =>
  useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });

export const useBuyPack = (billing: Billing) =>
  useMutation({ mutationFn: (productId: ProductId) => buyPack(billing, productId) });

export const useRestorePurchases = (billing: Billing) =>
  useMutation({ mutationFn: () => deliverPaidPurchases(billing) });

/** As a query, the delivery runs at launch, on reconnecting and on return to the foreground. */
export function usePurchaseDelivery(): void {
  const { t } = useTranslation('store');
  useQuery({
    queryKey: ['purchase-delivery'],
    staleTime: 0,
    queryFn: async () => {
      const { billing } = services();
      const count = billing ? await deliverPaidPurchases(billing) : 0;
      if (count > 0) showToast(t('added', { count }));
      return count;
    },
  });
}

import { Sheet, SheetAction } from '@/components/ui/sheet';

import { prices, useCheckout } from './dev-billing';

/** Stands where the app store's own payment sheet would. */
export function SandboxSheet() {
  const { open } = useCheckout();
  if (!open) return null;
  return (
    <Sheet visible title="Sandbox store" onClose={() => open.answer('cancel')}>
      <SheetAction
        icon="check"
        label={`Pay ${prices[open.productId]}`}
        description="No money moves."
        onPress={() => open.answer('pay')}
      />
      <SheetAction icon="close" label="Cancel the purchase" onPress={() => open.answer('cancel')} />
      <SheetAction
        danger
        icon="error-outline"
        label="Make the payment fail"
        onPress={() => open.answer('fail')}
      />
    </Sheet>
  );
}

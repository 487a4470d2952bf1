import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { storedValue } from '@/lib/offline/storage';
import type { LayoutDirection } from '@/lib/services';
import type { Direction } from '@shared/direction';

/** A host that ignores `forceRTL`, as Expo Go does, would otherwise restart for ever. */
const restartedFor = storedValue<Direction>('device', 'restarted-for');

export const layoutDirection: LayoutDirection = {
  async apply(direction) {
    const rightToLeft = direction === 'rtl';
    I18nManager.allowRTL(rightToLeft);
    I18nManager.forceRTL(rightToLeft);
    if (I18nManager.isRTL === rightToLeft) return restartedFor.remove();
    if ((await restartedFor.read()) === direction) return;
    await restartedFor.write(direction);
    await reloadAppAsync('The layout direction changed.');
  },
};

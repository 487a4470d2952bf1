import { createContext, use } from 'react';
import { I18nManager, View, type ViewProps } from 'react-native';

import { useDirection } from '@/lib/i18n/i18n';
import type { Direction } from '@shared/direction';

const Unmirrored = createContext(false);

/** Media controls keep their usual direction in every language. */
export function LeftToRight({ style, ...props }: ViewProps) {
  return (
    <Unmirrored value>
      <View {...{ ...props, dir: 'ltr' }} style={[{ direction: 'ltr' }, style]} />
    </Unmirrored>
  );
}

export function useLayoutDirection() {
  const isUnmirrored = use(Unmirrored);
  const interfaceDirection = useDirection();
  // Inside a mirrored layout, React Native swaps the meaning of textAlign's left and right.
  const sidesAreSwapped = Boolean(I18nManager.isRTL) && !isUnmirrored;

  return {
    direction: isUnmirrored ? 'ltr' : interfaceDirection,
    /** The `textAlign` that puts text on the side where lines of that direction begin. */
    startOf: (direction: Direction) => ((direction === 'rtl') === sidesAreSwapped ? 'left' : 'right'),
  } as const;
}

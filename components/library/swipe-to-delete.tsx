import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { space } from '@/constants/layout';
import { useDirection } from '@/lib/i18n/i18n';
import { useTheme } from '@/lib/theme/theme';

interface SwipeToDeleteProps {
  onSwiped: () => void;
  children: (isSliding: boolean) => ReactNode;
}

/** A swipe towards the start of the line calls `onSwiped`, and the row slides back. */
export function SwipeToDelete({ onSwiped, children }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const dir = useDirection();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSliding, setSliding] = useState(false);

  const bin = () => (
    <View style={[styles.bin, { backgroundColor: colors.danger }]}>
      <Icon name="delete-outline" color="onDanger" />
    </View>
  );

  function finish() {
    swipeable.current?.close();
    onSwiped();
  }

  // Swipeable's sides are the screen's own in every language.
  return (
    <View {...{ dir: 'ltr' }} style={styles.edgeToEdge}>
      <Swipeable
        ref={swipeable}
        {...(dir === 'rtl' ? { renderLeftActions: bin } : { renderRightActions: bin })}
        overshootFriction={8}
        onSwipeableOpenStartDrag={() => setSliding(true)}
        onSwipeableOpen={finish}
        onSwipeableClose={() => setSliding(false)}
      >
        <View {...{ dir }} style={[styles.row, { backgroundColor: colors.background }]}>
          {children(isSliding)}
        </View>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter },
  row: { paddingStart: space.gutter, paddingEnd: space.xs },
  bin: { width: 88, alignItems: 'center', justifyContent: 'center' },
});

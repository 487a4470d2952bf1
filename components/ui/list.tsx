import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';

const Gap = () => <View style={styles.gap} />;

/** A virtualised list with the screen's gutters, for a `Screen` that neither scrolls nor pads. */
export function List<Item extends { id: string }>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      // A batch cannot be interrupted, so a key or a tap waits for it.
      maxToRenderPerBatch={4}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  header: { gap: 10, marginBottom: space.md },
  gap: { height: space.sm },
});

import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewProps } from 'react-native';

/** Room for the hint or the error under a field. */
const MARGIN = 48;

/** Scrolls the field that is being typed in clear of the keyboard, which iOS does not do for every field. */
export function FormScroll(props: ViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      // A field on another screen cannot be measured from here, and is left alone.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - visible.current.height);
        if (y > visible.current.top) scroll.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        visible.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
      }}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View {...props} ref={content} collapsable={false} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { flexGrow: 1 } });

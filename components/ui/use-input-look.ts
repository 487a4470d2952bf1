import { useState } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, radius, space } from '@/constants/layout';
import { MAX_FONT_SCALE, typeScale } from '@/constants/typography';
import { useDirection, useLanguage } from '@/lib/i18n/i18n';
import { scriptOf } from '@/lib/i18n/languages';
import { useFont } from '@/lib/theme/fonts';
import { useTheme } from '@/lib/theme/theme';

/** What every text box shares: a frame that shows focus, and the input inside it. */
export function useInputLook({ onFocus, onBlur }: Pick<TextInputProps, 'onFocus' | 'onBlur'> = {}) {
  const { colors, isDark } = useTheme();
  const font = useFont(scriptOf(useLanguage()), 'interface', 'regular');
  // Unlike Text's, a TextInput's left and right are not swapped in a mirrored layout.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setFocused] = useState(false);

  const input = {
    style: [styles.input, font, { color: colors.text, textAlign }],
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  } satisfies TextInputProps;

  const frame = [
    styles.frame,
    isFocused
      ? { backgroundColor: colors.selected, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.outline },
  ];
  return { input, frame, isFocused };
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.button,
    paddingHorizontal: space.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    fontSize: typeScale.body.size,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

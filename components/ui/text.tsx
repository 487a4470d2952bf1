import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import {
  extraLeading,
  MAX_FONT_SCALE,
  type TextVariant,
  typeScale,
  type Weight,
} from '@/constants/typography';
import { withDirection } from '@/lib/i18n/bidi';
import { useLanguage } from '@/lib/i18n/i18n';
import { scriptOf, scriptOfName } from '@/lib/i18n/languages';
import { useFont } from '@/lib/theme/fonts';
import { useTheme } from '@/lib/theme/theme';
import { directionOf } from '@shared/direction';
import type { Language } from '@shared/enums';

import { useLayoutDirection } from './left-to-right';

const opposite = { ltr: 'rtl', rtl: 'ltr' } as const;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  size?: number;
  /** The text's own language, when it may differ from the interface's. It sets the font and the direction. */
  language?: Language;
  /** `start` and `end` are the layout's. Without it, text begins where its own language does. */
  align?: 'start' | 'center' | 'end';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  size,
  language,
  align,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const layout = useLayoutDirection();
  const interfaceLanguage = useLanguage();
  const words = typeof children === 'string' ? children : '';
  const script = scriptOfName(words) ?? scriptOf(language ?? interfaceLanguage);
  const type = typeScale[variant];
  const font = useFont(script, type.face, weight ?? type.weight);

  const fontSize = size ?? type.size;
  const direction = language ? directionOf(language) : layout.direction;
  const alignedAs = { own: direction, start: layout.direction, end: opposite[layout.direction] };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage={language}
      {...{ ...props, lang: language }}
      style={[
        font,
        {
          color: colors[color],
          fontSize,
          lineHeight: Math.round(fontSize * (type.leading + extraLeading[script])),
          writingDirection: direction,
          textAlign: align === 'center' ? align : layout.startOf(alignedAs[align ?? 'own']),
        },
        style,
      ]}
    >
      {words ? withDirection(words, direction) : children}
    </NativeText>
  );
}

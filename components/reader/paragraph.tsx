import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';
import type { Language } from '@shared/enums';

interface ParagraphProps {
  text: string;
  language: Language;
  fontSize: number;
  isSpoken: boolean;
  /** Another paragraph is being spoken. */
  isResting: boolean;
  onPress: () => void;
  onPlaced: (top: number) => void;
}

export function Paragraph({
  text,
  language,
  fontSize,
  isSpoken,
  isResting,
  onPress,
  onPlaced,
}: ParagraphProps) {
  const { t } = useTranslation('reader');
  const { colors, name } = useTheme();
  const highlight = name === 'amber' ? colors.surface : colors.selected;
  return (
    <Touchable
      accessibilityHint={t('playFromHere')}
      {...{ 'aria-current': isSpoken }}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}
      style={[styles.paragraph, isSpoken && { backgroundColor: highlight }]}
    >
      <Text variant="story" size={fontSize} language={language} color={isResting ? 'muted' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});

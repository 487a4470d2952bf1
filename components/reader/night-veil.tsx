import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

/** Dims the page until it is tapped. It blurs on iOS, so it never lies over text that is being read. */
export function NightVeil() {
  const { t } = useTranslation('reader');
  const [isLifted, setIsLifted] = useState(false);
  if (isLifted) return null;
  return (
    <Touchable aria-label={t('brighten')} onPress={() => setIsLifted(true)} style={StyleSheet.absoluteFill}>
      <BlurView tint="systemChromeMaterialDark" intensity={70} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

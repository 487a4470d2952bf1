import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import type { Face, Script, Weight } from '@/constants/typography';
import { scriptOf } from '@/lib/i18n/languages';
import type { Language } from '@shared/enums';

const files = {
  'nunito-regular': require('@/assets/fonts/nunito-regular.ttf'),
  'nunito-bold': require('@/assets/fonts/nunito-bold.ttf'),
  'lora-regular': require('@/assets/fonts/lora-regular.ttf'),
  'lora-semibold': require('@/assets/fonts/lora-semibold.ttf'),
  'arabic-regular': require('@/assets/fonts/noto-sans-arabic-regular.ttf'),
  'arabic-bold': require('@/assets/fonts/noto-sans-arabic-bold.ttf'),
  'naskh-regular': require('@/assets/fonts/noto-naskh-arabic-regular.ttf'),
  'naskh-semibold': require('@/assets/fonts/noto-naskh-arabic-semibold.ttf'),
  'devanagari-regular': require('@/assets/fonts/noto-sans-devanagari-regular.ttf'),
  'devanagari-bold': require('@/assets/fonts/noto-sans-devanagari-bold.ttf'),
};
type Family = keyof typeof files;

const devanagari = { regular: 'devanagari-regular', bold: 'devanagari-bold' } as const;

/** Chinese has none: it is set in the phone's own font. */
const families: Partial<Record<Script, Record<Face, Record<Weight, Family>>>> = {
  latin: {
    interface: { regular: 'nunito-regular', bold: 'nunito-bold' },
    story: { regular: 'lora-regular', bold: 'lora-semibold' },
  },
  arabic: {
    interface: { regular: 'arabic-regular', bold: 'arabic-bold' },
    story: { regular: 'naskh-regular', bold: 'naskh-semibold' },
  },
  devanagari: { interface: devanagari, story: devanagari },
};

const useLoaded = create<Partial<Record<Family, true>>>(() => ({}));

/** A font that cannot be read leaves its text in the phone's own. */
const load = (family: Family) =>
  loadAsync(family, files[family]).then(
    () => useLoaded.setState({ [family]: true }),
    () => undefined,
  );

/** Only what the first screen needs. Every other font loads when text first asks for it. */
export async function loadFonts(language: Language): Promise<void> {
  const faces = families[scriptOf(language)];
  const needed = faces ? [faces.interface.regular, faces.interface.bold, faces.story.bold] : [];
  await Promise.allSettled([MaterialIcons.loadFont(), ...needed.map(load)]);
}

export function useFont(script: Script, face: Face, weight: Weight): TextStyle {
  const family = families[script]?.[face][weight];
  const isLoaded = useLoaded((loaded) => family && loaded[family]);
  useEffect(() => {
    if (family && !isLoaded) void load(family);
  }, [family, isLoaded]);
  return isLoaded ? { fontFamily: family } : { fontWeight: weight === 'bold' ? '700' : '400' };
}

import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type ThemeName } from '@/constants/palettes';

const ForcedTheme = createContext<ThemeName | undefined>(undefined);

/** Gives everything inside it one palette. With no name, it follows the phone again. */
export function ThemeScope({ name, children }: { name?: ThemeName; children: ReactNode }) {
  return <ForcedTheme value={name}>{children}</ForcedTheme>;
}

export function useTheme() {
  const phoneIsDark = useColorScheme() === 'dark';
  const name = use(ForcedTheme) ?? (phoneIsDark ? 'dark' : 'light');
  return { name, colors: palettes[name], isDark: name !== 'light' };
}

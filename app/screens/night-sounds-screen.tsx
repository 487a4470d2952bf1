import { NightSounds } from '@/components/player/night-sounds';
import { ThemeScope } from '@/lib/theme/theme';

export function NightSoundsScreen() {
  return (
    <ThemeScope name="night">
      <NightSounds />
    </ThemeScope>
  );
}

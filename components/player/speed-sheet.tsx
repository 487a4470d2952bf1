import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet } from '@/components/ui/sheet';
import { speeds } from '@/lib/playback/choices';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';

import type { SheetProps } from './sheet-props';

export function SpeedSheet({ visible, onClose }: SheetProps) {
  const { t } = useTranslation('player');
  const chosen = useLocalSettings((settings) => settings.speed);
  return (
    <Sheet visible={visible} onClose={onClose} title={t('speed.title')}>
      {speeds.map((speed) => (
        <ChoiceRow
          key={speed}
          label={t('speed.value', { speed })}
          description={speed === 1 ? t('speed.normal') : undefined}
          selected={speed === chosen}
          onPress={() => {
            changeLocalSettings({ speed });
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

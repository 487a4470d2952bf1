import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NightSoundSheet } from '@/components/player/night-sound-sheet';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-row';
import { useLanguage } from '@/lib/i18n/i18n';
import { languageNames } from '@/lib/i18n/languages';
import { chooseLanguage } from '@/lib/interface-language';
import { useLocalSettings } from '@/lib/stores/local-settings';

import { LanguageSheet } from './language-sheet';

/** These work offline. */
export function AppSettings() {
  const { t } = useTranslation(['settings', 'player']);
  const language = useLanguage();
  const nightSound = useLocalSettings((settings) => settings.nightSound);
  const [sheet, setSheet] = useState<'language' | 'nightSound'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <SettingsGroup title={t('groups.app')}>
        <SettingsRow
          icon="language"
          label={t('appLanguage')}
          value={languageNames[language]}
          onPress={() => setSheet('language')}
        />
        <SettingsRow
          icon="nights-stay"
          label={t('nightSound')}
          value={t(`player:nightSound.names.${nightSound}`)}
          onPress={() => setSheet('nightSound')}
        />
      </SettingsGroup>
      <LanguageSheet
        title={t('appLanguage')}
        visible={sheet === 'language'}
        selected={language}
        onChoose={chooseLanguage}
        onClose={close}
      />
      <NightSoundSheet visible={sheet === 'nightSound'} onClose={close} />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VoiceChoices } from '@/components/create/voice-choices';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useChangeAccount } from '@/hooks/use-account';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { languageNames } from '@/lib/i18n/languages';
import { showToast } from '@/lib/stores/toast';
import type { Account, AccountChange } from '@shared/contracts/account';

import { LanguageSheet } from './language-sheet';

export function StoryDefaults({ account }: { account: Account }) {
  const { t } = useTranslation(['settings', 'common']);
  const { errorText } = useErrorText();
  const offline = !useOnline();
  const saving = useChangeAccount();
  const [sheet, setSheet] = useState<'language' | 'voice'>();
  const close = () => setSheet(undefined);
  const { defaultStoryLanguage: language, defaultVoice: voice } = {
    ...account,
    ...(saving.isPending && saving.variables),
  };

  function save(change: AccountChange) {
    close();
    saving.mutate(change, { onError: (error) => showToast(errorText(error)) });
  }

  return (
    <>
      <SettingsGroup title={t('groups.stories')}>
        <SettingsRow
          icon="translate"
          label={t('storyLanguage')}
          value={languageNames[language]}
          disabled={offline}
          onPress={() => setSheet('language')}
        />
        <SettingsRow
          icon="graphic-eq"
          label={t('narrator')}
          value={t(`common:voices.${voice}.name`)}
          disabled={offline}
          onPress={() => setSheet('voice')}
        />
      </SettingsGroup>
      <LanguageSheet
        title={t('storyLanguage')}
        visible={sheet === 'language'}
        selected={language}
        onChoose={(defaultStoryLanguage) => save({ defaultStoryLanguage })}
        onClose={close}
      />
      <Sheet title={t('narrator')} visible={sheet === 'voice'} onClose={close}>
        <VoiceChoices
          language={language}
          selected={voice}
          onChoose={(defaultVoice) => save({ defaultVoice })}
        />
      </Sheet>
    </>
  );
}

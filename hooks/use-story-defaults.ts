import { useLanguage } from '@/lib/i18n/i18n';

import { useAccount } from './use-account';

export function useStoryDefaults() {
  const account = useAccount().data;
  const interfaceLanguage = useLanguage();
  return {
    language: account?.defaultStoryLanguage ?? interfaceLanguage,
    voice: account?.defaultVoice ?? 'warm',
  };
}

import { getLocales } from 'expo-localization';

import type { Account } from '@shared/contracts/account';
import { directionOf } from '@shared/direction';
import type { Language } from '@shared/enums';

import { changeAccount } from './api/account';
import { i18n } from './i18n/i18n';
import { matchLanguage } from './i18n/languages';
import { accountQuery, cacheAccount } from './offline/queries';
import { onFetched } from './offline/query-client';
import { storedValue } from './offline/storage';
import { services } from './services';
import { onSignOut, useSession } from './session/session';
import { loadFonts } from './theme/fonts';

interface Choice {
  language: Language;
  /** Chosen on this device, and the account has not heard of it yet. */
  unsent: boolean;
}

const storedChoice = storedValue<Choice>('device', 'language');
let choice: Choice | null = null;

/** The account is followed once a launch, because a change of direction restarts the app, story and all. */
let hasFollowedAccount = false;
onSignOut(() => (hasFollowedAccount = false));

async function remember(next: Choice) {
  choice = next;
  // On a full disk the choice still holds until the app closes.
  await storedChoice.write(next).catch(() => undefined);
}

async function show(language: Language) {
  await loadFonts(language);
  await i18n.changeLanguage(language);
  await services().layoutDirection.apply(directionOf(language), language);
}

/** A choice that cannot be sent now goes with the next news of the account. */
async function sendChoice(sending: Choice) {
  const account = await changeAccount({ uiLanguage: sending.language }).catch(() => null);
  if (!account || choice !== sending) return;
  await cacheAccount(account);
  await remember({ ...sending, unsent: false });
}

async function agreeWith({ uiLanguage }: Account) {
  const mayFollow = !hasFollowedAccount;
  hasFollowedAccount = true;
  if (choice?.unsent) return sendChoice(choice);
  if (!mayFollow || uiLanguage === choice?.language) return;
  await remember({ language: uiLanguage, unsent: false });
  await show(uiLanguage);
}

/** Starts in the language last used here, or else in the phone's. */
export async function restoreLanguage(): Promise<void> {
  onFetched(accountQuery.queryKey, agreeWith);
  choice = await storedChoice.read();
  await show(choice?.language ?? matchLanguage(getLocales().map(({ languageTag }) => languageTag)));
}

export async function chooseLanguage(language: Language): Promise<void> {
  const chosen = { language, unsent: true };
  await remember(chosen);
  await Promise.all([show(language), useSession.getState().signedIn && sendChoice(chosen)]);
}

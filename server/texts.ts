import arMail from '@/data/locales/ar/mail.json';
import arPages from '@/data/locales/ar/pages.json';
import arPrivacy from '@/data/locales/ar/privacy.json';
import deMail from '@/data/locales/de/mail.json';
import dePages from '@/data/locales/de/pages.json';
import dePrivacy from '@/data/locales/de/privacy.json';
import enMail from '@/data/locales/en/mail.json';
import enPages from '@/data/locales/en/pages.json';
import enPrivacy from '@/data/locales/en/privacy.json';
import esMail from '@/data/locales/es/mail.json';
import esPages from '@/data/locales/es/pages.json';
import esPrivacy from '@/data/locales/es/privacy.json';
import frMail from '@/data/locales/fr/mail.json';
import frPages from '@/data/locales/fr/pages.json';
import frPrivacy from '@/data/locales/fr/privacy.json';
import hiMail from '@/data/locales/hi/mail.json';
import hiPages from '@/data/locales/hi/pages.json';
import hiPrivacy from '@/data/locales/hi/privacy.json';
import ptMail from '@/data/locales/pt/mail.json';
import ptPages from '@/data/locales/pt/pages.json';
import ptPrivacy from '@/data/locales/pt/privacy.json';
import zhMail from '@/data/locales/zh/mail.json';
import zhPages from '@/data/locales/zh/pages.json';
import zhPrivacy from '@/data/locales/zh/privacy.json';
import type { Language } from '@shared/enums';

const en = { mail: enMail, pages: enPages, privacy: enPrivacy };

/** What the server itself says to parents. */
export const texts: Record<Language, typeof en> = {
  en,
  ar: { mail: arMail, pages: arPages, privacy: arPrivacy },
  fr: { mail: frMail, pages: frPages, privacy: frPrivacy },
  es: { mail: esMail, pages: esPages, privacy: esPrivacy },
  pt: { mail: ptMail, pages: ptPages, privacy: ptPrivacy },
  de: { mail: deMail, pages: dePages, privacy: dePrivacy },
  hi: { mail: hiMail, pages: hiPages, privacy: hiPrivacy },
  zh: { mail: zhMail, pages: zhPages, privacy: zhPrivacy },
};

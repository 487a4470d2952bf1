import Mustache from 'mustache';

import { directionOf } from '@shared/direction';
import type { Language } from '@shared/enums';
import { MAILED_CODE_MINUTES } from '@shared/limits';

import { texts } from '../texts';
import type { Mail } from './mailer';

const HTML = `<div lang="{{language}}" dir="{{direction}}" style="font: 16px/1.6 sans-serif">
<p>{{greeting}}</p>
<p>{{lead}}</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">{{code}}</p>
<p>{{expiry}}</p>
<p>{{ignore}}</p>
</div>`;

type CodeMailKind = 'resetPassword' | 'changeEmail';

export function codeMail(kind: CodeMailKind, to: string, language: Language, code: string): Mail {
  const { mail } = texts[language];
  const { subject, lead } = mail[kind];
  const expiry = Mustache.render(mail.expiry, { minutes: MAILED_CODE_MINUTES });
  const lines = { greeting: mail.greeting, lead, code, expiry, ignore: mail.ignore };
  return {
    to,
    subject,
    text: Object.values(lines).join('\n\n'),
    html: Mustache.render(HTML, { ...lines, language, direction: directionOf(language) }),
  };
}

import Mustache from 'mustache';

import { directionOf } from '@shared/direction';
import { languages, type Language } from '@shared/enums';

import { texts } from '../texts';

const STYLE = `
:root { color-scheme: dark light; font: 1.0625rem/1.65 system-ui, sans-serif; }
body { max-width: 38rem; margin: auto; padding: 1.5rem 1.25rem 3rem; }
header { display: flex; align-items: center; gap: 0.5rem; font: 600 1.375rem Georgia, serif; }
h1 { margin-block: 2rem 0.75rem; font-size: 1.875rem; line-height: 1.3; }
h2 { margin-block: 2rem 0.25rem; font-size: 1.125rem; }
p { margin-block: 0 1rem; }
form { display: grid; gap: 1rem; margin-block: 1.5rem; }
label { display: grid; gap: 0.25rem; }
label.check { display: flex; align-items: center; gap: 0.75rem; min-height: 3rem; }
input, button { min-height: 3rem; padding: 0 1rem; border: 1px solid GrayText; border-radius: 0.75rem; font: inherit; }
input[type='checkbox'] { flex: none; width: 1.5rem; margin: 0; }
button { background: CanvasText; color: Canvas; font-weight: 600; cursor: pointer; }
[role='alert'] { margin: 0; padding: 0.75rem 1rem; border: 2px solid; border-radius: 0.75rem; font-weight: 600; }
footer { margin-top: 3rem; padding-top: 0.5rem; border-top: 1px solid GrayText; font-size: 0.9375rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; }
a { padding-block: 0.625rem; color: inherit; }`;

const LAYOUT = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · {{siteName}}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
<svg width="26" height="26" viewBox="0 0 24 24" aria-hidden="true"><path fill="currentColor" d="M10 2.2A10 10 0 1 0 21.8 14 8.5 8.5 0 0 1 10 2.2Z"/></svg>
{{siteName}}
</header>
<main><h1>{{title}}</h1>{{>content}}</main>
<footer>
<nav aria-label="{{siteName}}">
<a href="privacy?lang={{language}}">{{links.privacy}}</a>
<a href="delete-account?lang={{language}}">{{links.deleteAccount}}</a>
</nav>
<nav aria-label="{{links.languages}}">
{{#languageLinks}}<a href="?lang={{code}}" lang="{{code}}">{{name}}</a>{{/languageLinks}}
</nav>
</footer>
</body>
</html>`;

const PRIVACY = `<p>{{intro}}</p>{{#sections}}<h2>{{title}}</h2><p>{{body}}</p>{{/sections}}`;

const DELETION_FORM = `<p>{{intro}}</p>
<p>{{consequences}}</p>
<form method="post" action="?lang={{language}}">
{{#problem}}<p role="alert">{{problem}}</p>{{/problem}}
<label>{{emailLabel}}<input name="email" type="email" value="{{email}}" autocomplete="username" dir="ltr" required></label>
<label>{{passwordLabel}}<input name="password" type="password" autocomplete="current-password" required></label>
<label class="check"><input name="confirmed" type="checkbox" required>{{confirmLabel}}</label>
<button>{{submit}}</button>
</form>
<p>{{forgotPassword}}</p>`;

const languageLinks = languages.map((code) => ({
  code,
  name: new Intl.DisplayNames(code, { type: 'language' }).of(code),
}));

function renderPage<View extends { title: string }>(language: Language, content: string, view: View): string {
  const { pages, privacy } = texts[language];
  const links = {
    privacy: privacy.title,
    deleteAccount: pages.deleteAccount.title,
    languages: pages.languages,
  };
  return Mustache.render(
    LAYOUT,
    { ...view, siteName: pages.siteName, language, direction: directionOf(language), links, languageLinks },
    { content },
  );
}

export function privacyPage(language: Language): string {
  const { privacy } = texts[language];
  return renderPage(language, PRIVACY, { ...privacy, sections: Object.values(privacy.sections) });
}

export type DeletionProblem = keyof (typeof texts)[Language]['pages']['problems'];

export function deletionPage(
  language: Language,
  refused?: { email: string; problem: DeletionProblem },
): string {
  const { pages, privacy } = texts[language];
  return renderPage(language, DELETION_FORM, {
    ...pages.deleteAccount,
    consequences: privacy.sections.deletion.body,
    email: refused?.email,
    problem: refused && pages.problems[refused.problem],
  });
}

export function deletedPage(language: Language): string {
  return renderPage(language, '<p>{{body}}</p>', texts[language].pages.deleted);
}

import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@lamplike/rules';
import escapeHtml from 'escape-html';
import parseAddresses from 'nodemailer/lib/addressparser';
import { getEnglishPages } from './locales/en.js';
import { getKoreanPages } from './locales/ko.js';
import { getChinesePages } from './locales/zh.js';

export const PAGE_NAMES = ['terms', 'privacy', 'contact'];

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

const LOCALES = {
  en: { tag: 'en', name: 'English', getPages: getEnglishPages },
  ko: { tag: 'ko', name: '한국어', getPages: getKoreanPages },
  zh: { tag: 'zh-Hans', name: '简体中文', getPages: getChinesePages },
};

export function renderPage(pageName, language, settings) {
  const { tag, getPages } = LOCALES[language];
  const pages = getPages(settings);
  const { title, summary, sections } = pages[pageName];
  const pageLinks = PAGE_NAMES.map(name =>
    renderLink(
      `${name}?lang=${language}`,
      pages[name].label,
      name === pageName,
    ),
  );
  const languageLinks = LANGUAGES.map(code =>
    renderLink(`?lang=${code}`, LOCALES[code].name, code === language),
  );
  return `<!doctype html>
<html lang="${tag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Lamplike</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header><strong>Lamplike</strong><nav>${pageLinks.join('')}</nav></header>
<main>
<h1>${escapeHtml(title)}</h1>
<p class="summary">${escapeHtml(summary)}</p>
${pageName === 'contact' ? renderContactAddress(settings) : ''}
${sections.map(renderSection).join('\n')}
</main>
<footer>${pageName === 'contact' ? '' : renderContactAddress(settings)}${languageLinks.join('')}</footer>
</body>
</html>`;
}

function renderSection({ heading, paragraphs }) {
  const content = paragraphs.map(text => `<p>${escapeHtml(text)}</p>`).join('');
  return `<section><h2>${escapeHtml(heading)}</h2>${content}</section>`;
}

// Either setting may include a display name, as in `Lamplike <hello@example.org>`.
function renderContactAddress({ CONTACT_EMAIL, MAIL_FROM }) {
  const mailboxes = parseAddresses(CONTACT_EMAIL ?? MAIL_FROM, {
    flatten: true,
  });
  const links = mailboxes.map(({ address }) =>
    renderLink(
      `mailto:${encodeURIComponent(address).replace('%40', '@')}`,
      address,
      false,
    ),
  );
  return `<address>${links.join('')}</address>`;
}

function renderLink(url, text, isCurrent) {
  return `<a href="${escapeHtml(url)}" aria-current="${isCurrent}">${escapeHtml(text)}</a>`;
}

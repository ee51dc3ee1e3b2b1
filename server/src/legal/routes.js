import { DEFAULT_LANGUAGE, LANGUAGES, languageSchema } from '@lamplike/rules';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { PAGE_NAMES, renderPage } from './renderPage.js';

// An unsupported `lang` is ignored, since a browser cannot show a JSON refusal.
const languageQuerySchema = z.object({
  lang: languageSchema.optional().catch(undefined),
});

function sendPage(response, { pageName, settings, requestedLanguage }) {
  const language =
    requestedLanguage ||
    response.req.acceptsLanguages(LANGUAGES) ||
    DEFAULT_LANGUAGE;
  response
    .set(
      'Content-Security-Policy',
      "default-src 'none'; style-src 'unsafe-inline'",
    )
    .vary('Accept-Language')
    .send(renderPage(pageName, language, settings));
}

export const legalRoutes = PAGE_NAMES.map(pageName => ({
  method: 'get',
  path: `/${pageName}`,
  summary: `Get the ${pageName} page as HTML`,
  access: ACCESS.public,
  query: languageQuerySchema,
  responseType: 'text/html',
  sendResult: sendPage,
  handle: ({ settings }, { query }) => ({
    pageName,
    settings,
    requestedLanguage: query.lang,
  }),
}));

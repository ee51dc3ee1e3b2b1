import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { assertStatus } from '../../../test/support/assertions.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { PAGE_NAMES, renderPage } from './renderPage.js';

const server = await startTestServer();
after(server.stop);

for (const pageName of PAGE_NAMES) {
  it(`serves /${pageName} to a guest, with the address of MAIL_FROM`, async () => {
    const response = await server.guest.get(`/${pageName}`);
    assert.equal(
      response.headers.get('Content-Type'),
      'text/html; charset=utf-8',
    );
    assert.match(String(response.body), /href="mailto:hello@example\.org"/);
  });

  it(`gives /${pageName} the same sections and paragraphs in every language`, () => {
    const getTags = language =>
      renderPage(pageName, language, server.settings).match(/<\w+/g);
    assert.deepEqual(getTags('ko'), getTags('en'));
    assert.deepEqual(getTags('zh'), getTags('en'));
  });
}

for (const [query, acceptLanguage, expectedTag] of [
  ['?lang=zh', 'ko', 'zh-Hans'],
  ['?lang=fr', 'ko-KR', 'ko'],
  ['', 'fr, zh-CN;q=0.9, en;q=0.8', 'zh-Hans'],
  ['', 'fr', 'en'],
]) {
  it(`serves ${expectedTag} for /terms${query} with Accept-Language ${acceptLanguage}`, async () => {
    const response = await server.guest.sendRequest(
      'GET',
      `/terms${query}`,
      undefined,
      { 'Accept-Language': acceptLanguage },
    );
    assert.match(
      String(assertStatus(response, 200)),
      new RegExp(`<html lang="${expectedTag}">`),
    );
  });
}

it('escapes CONTACT_EMAIL', () => {
  const html = renderPage('contact', 'en', {
    ...server.settings,
    CONTACT_EMAIL: 'q&a@example.org',
  });
  assert.match(
    html,
    /href="mailto:q%26a@example\.org"[^>]*>q&amp;a@example\.org</,
  );
});

it('says that photos go to the model only with AI_SEND_PHOTOS', () => {
  const renderPrivacyPage = AI_SEND_PHOTOS =>
    renderPage('privacy', 'en', { ...server.settings, AI_SEND_PHOTOS });
  assert.match(renderPrivacyPage(false), /Photos are not sent/);
  assert.match(renderPrivacyPage(true), /photos are sent too/);
});

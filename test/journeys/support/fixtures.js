import { test as baseTest, expect } from '@playwright/test';
import { createPreviewCors } from '../../../dev/server/previewCors.js';
import { fetchBody } from '../../support/factories.js';
import { startTestServer } from '../../support/testServer.js';

export { expect };

export const test = baseTest.extend({
  previewUrl: process.env.PREVIEW_URL,

  /** `startServer(options)` starts a real server with startTestServer's options. */
  async startServer({ previewUrl }, provideFixture) {
    const servers = [];
    await provideFixture(async options => {
      const server = await startTestServer({
        middleware: [createPreviewCors(new URL(previewUrl).port)],
        ...options,
      });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.stop()));
  },

  /** A real server on an empty database, with a movable clock and no AI guide. */
  async server({ startServer }, provideFixture) {
    await provideFixture(await startServer());
  },

  /**
   * `openApp(client, contextOptions)` opens the app with its own storage, signed in
   * as a member from createMember or signed out for `server.guest`. An uncaught
   * exception in any opened page fails the test.
   */
  async openApp({ browser, previewUrl }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (client, contextOptions) => {
      const context = await browser.newContext({
        storageState: await createStorageState(previewUrl, client),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      // A running Metro would otherwise reload the page when a file is saved.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.goto(`${previewUrl}/?api=${client.baseUrl}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

async function createStorageState(origin, client) {
  if (!client.token) {
    return undefined;
  }
  const session = { token: client.token, user: await fetchBody(client, '/me') };
  const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

import { createFakeMailer } from '../fake/mailer.js';
import { auditScreen, prepareAudit } from './accessibility/auditScreen.js';
import { createCommunity } from './accessibility/community.js';
import { PROFILE_STEPS, SETTINGS_STEPS } from './accessibility/profileSteps.js';
import { FEED_STEPS, THREAD_STEPS } from './accessibility/questionSteps.js';
import { readRouteNames } from './accessibility/readRouteNames.js';
import { SIGN_IN_STEPS } from './accessibility/signInSteps.js';
import { expect, test } from './support/fixtures.js';

// The narrowest supported phone, tall enough for lists to render every row.
const VIEWPORT = { width: 320, height: 2000 };

/**
 * A tour loads the app once and runs its steps in order. A step's
 * `openScreen(page, server)` continues from the previous step to `screenName`,
 * in an optional `stateName`. The audit starts once `expectedText` is visible.
 */
const TOURS = [
  { name: 'sign-in', steps: SIGN_IN_STEPS, isSignedIn: false },
  { name: 'Feed and Ask', steps: FEED_STEPS, isSignedIn: true },
  { name: 'thread', steps: THREAD_STEPS, isSignedIn: true },
  { name: 'profile', steps: PROFILE_STEPS, isSignedIn: true },
  { name: 'settings', steps: SETTINGS_STEPS, isSignedIn: true },
];

for (const { name, steps, isSignedIn } of TOURS) {
  test(`the ${name} screens pass the accessibility audit at 320 px`, async ({
    startServer,
    openApp,
  }) => {
    test.slow();
    const server = await startServer({ mailer: createFakeMailer() });
    const client = isSignedIn ? await createCommunity(server) : server.guest;
    const page = await openApp(client, { viewport: VIEWPORT });
    await prepareAudit(page);

    for (const { screenName, stateName = 'default', ...step } of steps) {
      await step.openScreen(page, server);
      await auditScreen(
        page,
        `${screenName} (${stateName})`,
        step.expectedText,
      );
    }
  });
}

test('the accessibility tours visit every registered route', async () => {
  const visitedNames = TOURS.flatMap(tour => tour.steps).map(
    step => step.screenName,
  );

  const routeNames = await readRouteNames();

  expect(routeNames).toContain('Thread');
  expect(routeNames.filter(name => !visitedNames.includes(name))).toEqual([]);
});

import axe from 'axe-core';
import { expect } from '../support/fixtures.js';
import { findText } from '../support/locators.js';
import {
  countClosingModals,
  findAxeViolations,
  findOverflowingElements,
  findSmallTargets,
  isOpaque,
  isThemeApplied,
  waitForNextFrame,
} from './browserChecks.js';

const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
const MIN_TARGET_SIZE = 44;
// A native switch is an `input`. Its touch target is the row around it.
const TARGET_SELECTOR =
  'button, a, textarea, input:not([role=switch]), div[role][tabindex="0"]';

/** Call once per page, before auditScreen. */
export async function prepareAudit(page) {
  await page.addScriptTag({ content: axe.source });
  // axe skips the contrast of text under another element, even an empty portal.
  await page.addStyleTag({ content: '#root div:empty { visibility: hidden }' });
}

/** Asserts softly, so that one run reports every screen that fails. */
export async function auditScreen(page, label, expectedText) {
  await waitUntilSettled(page, expectedText);

  const failures = {
    lightTheme: await runAxe(page, 'light'),
    // The themes differ only in colour.
    darkTheme: await runAxe(page, 'dark', COLOR_RULE_IDS),
    overflowingElements: await page
      .locator('#root :visible')
      .evaluateAll(findOverflowingElements),
    smallTargets: await page
      .locator(TARGET_SELECTOR)
      .filter({ visible: true })
      .evaluateAll(findSmallTargets, MIN_TARGET_SIZE),
  };

  expect.soft(failures, label).toEqual({
    lightTheme: [],
    darkTheme: [],
    overflowingElements: [],
    smallTargets: [],
  });
}

/** Contrast measured during a fade would be wrong. */
async function waitUntilSettled(page, expectedText) {
  const textElement = findText(page, expectedText).last();
  await expect
    .poll(() => textElement.evaluate(isOpaque), `"${expectedText}" is shown`)
    .toBe(true);
  await expect
    .poll(() => page.getByTestId('modal').evaluateAll(countClosingModals))
    .toBe(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function runAxe(page, colorScheme, ruleIds) {
  await switchTheme(page, colorScheme);
  return page.evaluate(findAxeViolations, ruleIds);
}

/**
 * Chromium drops a media query's change event if a render reads the query first,
 * so the change is repeated until the app has received it.
 */
async function switchTheme(page, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect
    .poll(async () => {
      await emulateColorScheme(page, otherScheme);
      await emulateColorScheme(page, colorScheme);
      return page.evaluate(isThemeApplied);
    }, `the ${colorScheme} theme is applied`)
    .toBe(true);
}

async function emulateColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForNextFrame);
}

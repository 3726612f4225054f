import {AxeBuilder} from '@axe-core/playwright';

import {expect, test as base} from './fixtures';
import {waitForTouchInput} from './touch';

async function findAccessibilityProblems(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

/** Adds `params` to the query string of every page load, before the preview reads it. */
function addQueryParams(page, params) {
  return page.addInitScript((entries) => {
    const url = new URL(window.location.href);
    if (url.protocol === 'http:') {
      entries.forEach(([key, value]) => url.searchParams.set(key, value));
      window.history.replaceState(null, '', url);
    }
  }, Object.entries(params));
}

/**
 * A test that visits states of the UI, with the on-screen keyboard. `inspectState(name, locator)`
 * waits for `locator`, which identifies the state, and expects no serious accessibility problem.
 * With the option `screenshotDirectory`, it saves a screenshot instead.
 */
export const test = base.extend({
  fontScale: [1, {option: true}],
  screenshotDirectory: [null, {option: true}],
  // Colors are measured, so nothing may be fading in.
  contextOptions: {reducedMotion: 'reduce'},
  inspectState: async ({page, fontScale, screenshotDirectory}, runTest) => {
    await addQueryParams(page, {keyboard: 'on', fontScale});
    await runTest(async (name, locator) => {
      await locator.waitFor();
      await waitForTouchInput(page);
      if (screenshotDirectory) {
        await page.screenshot({path: `${screenshotDirectory}/${name}.png`});
      } else {
        expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
      }
    });
  },
});

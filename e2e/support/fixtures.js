import {expect, test as base} from '@playwright/test';

/**
 * Playwright's `test`. A test also fails on a request beyond the preview, and on a console error
 * unless the option `isErrorExpected` is set.
 */
export const test = base.extend({
  isErrorExpected: [false, {option: true}],
  page: async ({page, baseURL, isErrorExpected}, runTest) => {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        externalUrls.push(url.href);
      }
    });
    await runTest(page);
    expect(externalUrls).toEqual([]);
    if (!isErrorExpected) {
      expect(errors).toEqual([]);
    }
  },
});

export {expect};

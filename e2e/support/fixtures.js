import {expect, test as base} from '@playwright/test';

/** Playwright's `test`. A test also fails on a console error or a request beyond the preview. */
export const test = base.extend({
  page: async ({page, baseURL}, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        problems.push(`Request to ${url}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export {expect};

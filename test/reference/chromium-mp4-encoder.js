/* eslint-env browser */
import {writeFile} from 'node:fs/promises';

import {buildSync} from 'esbuild';

/** WebCodecs needs a secure context. The route below answers this URL, not a server. */
const PAGE_URL = 'http://localhost/';

/**
 * Runs the preview's WebCodecs encoder in a page of `browser`, writing to real files.
 * @param {import('@playwright/test').Browser} browser
 * @returns {Promise<import('../../lib/service-types').Mp4Encoder>}
 */
export async function createChromiumMp4Encoder(browser) {
  const {outputFiles} = buildSync({
    entryPoints: [require.resolve('../../dev/services/web-codecs-mp4-encoder')],
    bundle: true,
    globalName: 'encoderModule',
    write: false,
  });
  const page = await browser.newPage();
  await page.route('**/*', (route) =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto(PAGE_URL);
  await page.exposeFunction('writeBytes', writeFile);
  await page.addScriptTag({content: outputFiles[0].text});
  const handle = await page.evaluateHandle(() =>
    window.encoderModule.createWebCodecsMp4Encoder({
      writeBytes: window.writeBytes,
    }),
  );
  const bindMethod = (name) => (argument) =>
    handle.evaluate((encoder, call) => encoder[call.name](call.argument), {
      name,
      argument,
    });
  return {
    startEncoding: bindMethod('startEncoding'),
    appendFrame: bindMethod('appendFrame'),
    finishEncoding: bindMethod('finishEncoding'),
    cancelEncoding: bindMethod('cancelEncoding'),
  };
}

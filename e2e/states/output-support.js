import {strToU8, zipSync} from 'fflate';

import presets from '../../lib/project/presets.json';
import {importFile} from '../support/files';
import {tapControl} from '../support/touch';

/** Imports the preset `presetName` with `fields` replaced, and opens its Render screen. */
export async function openRenderScreen(
  page,
  presetName,
  {fields, query = ''} = {},
) {
  const preset = presets.find(({name}) => name === presetName);
  const json = JSON.stringify({...preset, fileVersion: 1, ...fields});
  await page.goto(`/${query}`);
  await importFile(page, zipSync({'project.json': strToU8(json)}));
  await tapControl(page, 'Save as a new piece');
  await tapControl(page, 'Render');
}

/** Delays calls of `window.services[serviceName][methodName]`, and resolves with a function that resumes them. */
export async function suspendMethod(page, serviceName, methodName) {
  const resumeHandle = await page.evaluateHandle(
    (names) => {
      const service = window.services[names.serviceName];
      const method = service[names.methodName];
      const {promise, resolve} = Promise.withResolvers();
      service[names.methodName] = (...args) =>
        promise.then(() => method(...args));
      return resolve;
    },
    {serviceName, methodName},
  );
  return () => resumeHandle.evaluate((resumeCalls) => resumeCalls());
}

/** Makes `window.services[serviceName][methodName]` reject with the error code `code`. */
export function rejectMethod(page, serviceName, methodName, code) {
  return page.evaluate(
    (options) => {
      window.services[options.serviceName][options.methodName] = () =>
        Promise.reject(
          Object.assign(new Error('Injected failure'), {code: options.code}),
        );
    },
    {serviceName, methodName, code},
  );
}

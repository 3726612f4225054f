import {PRESETS} from '../../lib/project/presets';
import {expect} from '../support/fixtures';
import {getControl, waitForTouchInput} from '../support/touch';

/** A name of the maximum length. */
export const LONG_NAME =
  'Midnight chrysanthemum over the frozen harbor, second study!';

/** Returns a copy of the preset `name` with `fields` applied. */
export function copyPreset(name, fields) {
  return {...PRESETS.find((preset) => preset.name === name), ...fields};
}

/** Waits until the visible picture is past its low-resolution drafts. */
export function waitForPicture(page) {
  const canvas = page.locator('canvas[width]').filter({visible: true});
  const getResolution = (element) => element.width / element.clientWidth;
  return expect.poll(() => canvas.evaluate(getResolution)).toBeGreaterThan(0.6);
}

/** Starts the preview in the Editor, on the stored `project` and with the stored `settings`. */
export async function openProject(page, project, settings) {
  const textsByPath = {
    [`projects/${project.id}.json`]: JSON.stringify(project),
    'projects/open-project-id.txt': project.id,
    'settings/settings.json': JSON.stringify({
      hasSeenEditorHints: true,
      ...settings,
    }),
  };
  await page.goto('/');
  await getControl(page, 'New piece').waitFor();
  await page.evaluate(async (entries) => {
    const {fileSystem} = window.services;
    const root = fileSystem.documentsDirectory;
    for (const [path, text] of entries) {
      await fileSystem.makeDirectory(`${root}/${path.split('/')[0]}`);
      await fileSystem.writeText(`${root}/${path}`, text);
    }
  }, Object.entries(textsByPath));
  await page.reload();
  await waitForPicture(page);
}

/** Taps a disabled control, which shows its reason in a notice. */
export async function tapDisabledControl(page, name) {
  await waitForTouchInput(page);
  await getControl(page, name).tap({force: true});
}

/** Leaves every later worker request unanswered. */
export function stallWorkers(page) {
  return page.evaluate(() => {
    window.stalledWorkers = new Set();
    Worker.prototype.postMessage = function recordWorker() {
      window.stalledWorkers.add(this);
    };
  });
}

/** Fails every stalled and later worker request. */
export function failWorkers(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = function emitError() {
      this.dispatchEvent(new ErrorEvent('error', {message: 'Out of memory'}));
    };
    window.stalledWorkers?.forEach((worker) => worker.postMessage());
  });
}

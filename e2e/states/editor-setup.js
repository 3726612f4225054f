import {startWithDocuments} from '../support/app';
import {expect} from '../support/fixtures';

/** Waits until the visible picture is past its low-resolution drafts. */
export function waitForPicture(page) {
  const canvas = page.locator('canvas[width]').filter({visible: true});
  const getResolution = (element) => element.width / element.clientWidth;
  return expect.poll(() => canvas.evaluate(getResolution)).toBeGreaterThan(0.6);
}

/** Starts the preview in the Editor, on the stored `project` and with the stored `settings`. */
export async function openProject(page, project, settings) {
  await startWithDocuments(page, {
    [`projects/${project.id}.json`]: JSON.stringify(project),
    'projects/open-project-id.txt': project.id,
    'settings/settings.json': JSON.stringify({
      hasSeenEditorHints: true,
      ...settings,
    }),
  });
  await waitForPicture(page);
}

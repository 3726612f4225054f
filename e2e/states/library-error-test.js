import {openPreset} from '../support/app';
import {setDiskCapacity, stallWorkers, suspendMethod} from '../support/faults';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

test.use({isErrorExpected: true});

/** In development, Next.js covers the page with any error, even one that a boundary catches. */
const hideErrorOverlay = (page) =>
  page.addStyleTag({content: 'nextjs-portal {display: none}'});

test('an unexpected error with nothing to save', async ({
  page,
  inspectState,
}) => {
  await page.goto('/');
  await getControl(page, 'Settings').waitFor();
  await hideErrorOverlay(page);
  // React throws when Settings renders an object as text.
  await page.evaluate(() => {
    window.services.deviceCapabilities.appVersion = {};
  });
  await tapControl(page, 'Settings');
  await inspectState('error-saved', page.getByText('Your work is saved'));
});

test('an unexpected error with unsaved edits', async ({page, inspectState}) => {
  await openPreset(page, 'Spiral');
  await hideErrorOverlay(page);
  await stallWorkers(page);
  const resumeSaving = await suspendMethod(page, 'fileSystem', 'writeText');
  await tapControl(page, 'Symmetry');
  await tapControl(page, 'Increase Symmetry');
  // An effect of the Render screen calls this method.
  await page.evaluate(() => {
    delete window.services.deviceCapabilities.isWallpaperSupported;
  });
  await tapControl(page, 'Render');
  await inspectState('error-saving', page.getByText('Saving your work…'));
  await setDiskCapacity(page, 0);
  await resumeSaving();
  await inspectState(
    'error-save-failure',
    getControl(page, 'Leave without saving'),
  );
});

import {readFile} from 'node:fs/promises';

import {importFile, receiveSharedFile} from '../support/files';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

test('the empty Menu and the preset picker', async ({page, inspectState}) => {
  await page.goto('/');
  await inspectState(
    'import-a-project-file',
    getControl(page, 'Import a project file'),
  );
  await tapControl(page, 'New piece');
  await inspectState('blank', getControl(page, 'Blank'));
});

test('the Menu with pieces, its action sheet and a confirmation', async ({
  page,
  inspectState,
}) => {
  await page.goto('/?samples=12');
  await inspectState(
    'search-by-name',
    getControl(page, 'Search by name', 'textbox'),
  );
  await tapControl(page, 'Actions for Spiral');
  await inspectState('duplicate', getControl(page, 'Duplicate'));
  await tapControl(page, 'Delete');
  await inspectState(
    'delete-spiral',
    getControl(page, 'Delete “Spiral”?', 'dialog'),
  );
});

test('Settings and Licenses', async ({page, inspectState}) => {
  await page.goto('/');
  await tapControl(page, 'Settings');
  await inspectState(
    'export-all-pieces',
    getControl(page, 'Export all pieces'),
  );
  await tapControl(page, 'Licenses');
  await inspectState('licenses', getControl(page, 'Licenses', 'heading'));
  await tapControl(page, 'Fraunces');
  await inspectState('fraunces', getControl(page, 'Fraunces', 'heading'));
});

test('Import of one piece, of a pack and of a corrupt file', async ({
  page,
  inspectState,
}) => {
  await page.goto('/?samples=1');
  await tapControl(page, /^Actions for/);
  await importFile(page, await receiveSharedFile(page, 'Share project file'));
  await inspectState(
    'save-as-a-new-piece',
    getControl(page, 'Save as a new piece'),
  );
  await tapControl(page, 'Back');
  await importFile(
    page,
    await readFile('test/fixtures/apophysis-pack.flame'),
    'pack.flame',
  );
  await inspectState('select-all', getControl(page, 'Select all'));
  await tapControl(page, 'Preview Lantern');
  await inspectState('lantern', getControl(page, 'Lantern', 'heading'));
  await page.keyboard.press('Escape');
  await tapControl(page, 'Back');
  await importFile(page, [1, 2, 3]);
  await inspectState(
    'this-file-can-t-be-opened',
    getControl(page, "This file can't be opened.", 'heading'),
  );
});

test.describe('after an unexpected error', () => {
  test.use({isErrorExpected: true});

  test('the error screen', async ({page, inspectState}) => {
    await page.goto('/');
    await getControl(page, 'Settings').waitFor();
    // React throws when Settings renders an object as text.
    await page.evaluate(() => {
      window.services.deviceCapabilities.appVersion = {};
    });
    await tapControl(page, 'Settings');
    await inspectState(
      'back-to-my-pieces',
      getControl(page, 'Back to my pieces'),
    );
  });
});

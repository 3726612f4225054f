import {readFile} from 'node:fs/promises';

import {buildLoci, buildZip} from '../../test/drivers/import';
import {readSavedProjects} from '../support/app';
import {getLiveCanvas} from '../support/canvas';
import {
  failWorkerRequests,
  failWorkers,
  setDiskCapacity,
  suspendMethod,
} from '../support/faults';
import {importFile} from '../support/files';
import {expect} from '../support/fixtures';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset, LONG_NAME} from '../support/projects';
import {test} from '../support/states';
import {
  getControl,
  tapControl,
  tapDisabledControl,
  waitForTouchInput,
} from '../support/touch';

const ORRERY = copyPreset('Orrery');

/** Waits until every image has at least one pixel for each point. */
function waitForImages(page) {
  const countCoarseImages = () =>
    page
      .locator('canvas:not([data-testid="retained-image"] *)')
      .evaluateAll(
        (canvases) =>
          canvases.filter(
            ({width, parentElement}) => width < parentElement.clientWidth - 1,
          ).length,
      );
  return expect.poll(countCoarseImages).toBe(0);
}

test('Import of one project', async ({page, inspectState}) => {
  const saveButton = getControl(page, 'Save as a new piece');
  await page.goto('/');
  await getControl(page, 'New piece').waitFor();
  const resumeReading = await suspendMethod(page, 'archiver', 'listEntries');
  await importFile(page, buildLoci(ORRERY), 'orrery.loci');
  await inspectState('import-opening', page.getByText('Opening the file…'));
  await resumeReading();
  await getLiveCanvas(page).waitFor();
  await waitForImages(page);
  await inspectState('import-project', saveButton);
  await tapControl(page, 'Back');

  const unknownMove = {
    ...ORRERY.moves[0],
    id: 'move-9',
    weight: 0.01,
    bends: [{type: 'maze', amount: 0.5}],
  };
  const archive = buildZip({
    'project.json': JSON.stringify({
      ...ORRERY,
      name: LONG_NAME,
      moves: [...ORRERY.moves, unknownMove],
    }),
    'damaged.flame': '<flame',
  });
  await importFile(page, archive, `${LONG_NAME}.zip`);
  await getLiveCanvas(page).waitFor();
  await waitForImages(page);
  await inspectState('import-project-warnings', page.getByText('“maze”'));

  await pauseNoticeTimers(page);
  const resumeSaving = await suspendMethod(page, 'fileSystem', 'writeText');
  await saveButton.tap();
  await inspectState(
    'import-saving',
    saveButton.getByRole('progressbar', {includeHidden: true}),
  );
  await setDiskCapacity(page, 0);
  await resumeSaving();
  await inspectState('import-save-failure', page.getByText('Not enough space'));
});

test('Import of a flame pack', async ({page, inspectState}) => {
  const packText = await readFile('test/fixtures/apophysis-pack.flame', 'utf8');
  // The unknown variation gives the first flame a warning, and the third flame is truncated.
  const pack = `${packText.replace('<xform ', '<xform maze="0.01" ')}<flame name="Cut"><xf`;
  await page.goto('/');
  const dismissNotice = await pauseNoticeTimers(page);
  await importFile(page, pack, 'pack.flame');
  await getControl(page, 'Lantern', 'checkbox').waitFor();
  await waitForImages(page);
  await inspectState('import-pack', getControl(page, 'Select all'));
  await tapDisabledControl(page, 'Choose what to save');
  await inspectState('import-pack-no-selection', page.getByRole('status'));
  await dismissNotice();
  await waitForTouchInput(page);
  await page.getByText('1 warning').scrollIntoViewIfNeeded();
  await page.getByText('1 warning').tap({force: true, position: {x: 20, y: 9}});
  await getControl(page, 'Preview of Lantern', 'img').waitFor();
  await waitForImages(page);
  await inspectState(
    'import-pack-preview',
    getControl(page, 'Select this piece'),
  );
  await tapControl(page, 'Select this piece');
  await inspectState('import-pack-selection', getControl(page, 'Save 1 piece'));

  await failWorkers(page);
  await tapControl(page, 'Preview Lantern');
  await inspectState('import-pack-preview-failure', getControl(page, 'Retry'));
  await tapControl(page, 'Close');
  await tapControl(page, 'Select all');
  await tapControl(page, 'Save 2 pieces');
  await inspectState('import-pack-warnings', getControl(page, 'Save'));
  await tapControl(page, 'Save');
  await inspectState(
    'import-pack-saved',
    getControl(page, 'Actions for Lantern'),
  );
});

test('Import of a pack whose tiles fail', async ({page, inspectState}) => {
  const pack = await readFile('test/fixtures/apophysis-pack.flame');
  await page.goto('/');
  await failWorkerRequests(page, 'createHistogram');
  await importFile(page, pack, 'pack.flame');
  await inspectState(
    'import-pack-tile-failure',
    getControl(page, 'Select all'),
  );
});

test('Import of palettes and of a library archive', async ({
  page,
  inspectState,
}) => {
  const gradients = await readFile('test/fixtures/gradients.ugr', 'utf8');
  await page.goto('/?samples=1');
  await importFile(
    page,
    `${gradients}cut {\ngradient:\n color=x`,
    'gradients.ugr',
  );
  await inspectState(
    'import-palettes-skipped',
    page.getByText('1 palette couldn’t be opened'),
  );
  await tapControl(page, 'Back');

  const [storedProject] = await readSavedProjects(page);
  const archive = buildZip({
    '1.project.json': JSON.stringify(storedProject),
    '2.project.json': JSON.stringify({...ORRERY, name: LONG_NAME}),
    'palettes.json': JSON.stringify([ORRERY.palette]),
  });
  await importFile(page, archive, 'Filigree pieces 2027-01-09.loci');
  await page.getByText('Already saved').waitFor();
  await waitForImages(page);
  await inspectState('import-library', page.getByText('Already saved'));
  await pauseNoticeTimers(page);
  await tapControl(page, 'Save 1 piece and 1 palette');
  await inspectState('import-saved-in-editor', getControl(page, 'Render'));
});

test('Paste and Copy', async ({page, context, inspectState}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/?samples=1');
  await page.evaluate(() => navigator.clipboard.writeText('Shopping list'));
  await tapControl(page, 'Import');
  await inspectState('import-sources', getControl(page, 'Paste'));
  await tapControl(page, 'Paste');
  await inspectState('import-paste-empty', page.getByText('No flame to paste'));
  await tapControl(page, 'Close');

  await tapControl(page, /^Actions for/);
  await tapControl(page, 'Export .flame');
  await inspectState('menu-flame-export', getControl(page, 'Copy'));
  await tapControl(page, 'Copy');
  await tapControl(page, 'Import');
  await tapControl(page, 'Paste');
  await getLiveCanvas(page).waitFor();
  await waitForImages(page);
  await inspectState('import-pasted', getControl(page, 'Save as a new piece'));
});

test('refused files', async ({page, inspectState}) => {
  await page.goto('/');
  for (const [stateName, content, text] of [
    ['import-malformed', [1, 2, 3], "This file can't be opened."],
    ['import-newer-version', buildLoci({fileVersion: 99}), 'newer version'],
    ['import-invalid-value', buildLoci({symmetry: 99}), 'The value of'],
    ['import-json-syntax', '{"fileVersion": 1,}', 'has a typo'],
  ]) {
    await importFile(page, content);
    await inspectState(stateName, page.getByText(text));
    await tapControl(page, 'Close');
  }
  await failWorkers(page);
  await importFile(page, buildLoci());
  await inspectState('import-worker-failure', getControl(page, 'Retry'));
});

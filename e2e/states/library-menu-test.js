import {startWithDocuments} from '../support/app';
import {
  failWorkers,
  rejectMethod,
  setDiskCapacity,
  stallWorkers,
  stallWorkersOnLoad,
} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset, LONG_NAME} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

/** Keeps the start-up's directory listings pending until `window.failListings` is called. */
function suspendStartupListings(page) {
  return page.addInitScript(() => {
    const {promise, reject} = Promise.withResolvers();
    window.failListings = () => reject(new Error('I/O error'));
    Object.defineProperty(window, 'services', {
      set({fileSystem}) {
        fileSystem.listDirectory = () => promise;
      },
    });
  });
}

test('a start-up that fails', async ({page, inspectState}) => {
  await suspendStartupListings(page);
  await page.goto('/?samples=1');
  await inspectState('menu-loading', page.getByLabel('Loading your pieces'));
  await page.evaluate(() => window.failListings());
  await inspectState('menu-load-failure', getControl(page, 'Retry'));
});

test('the empty Menu and the preset picker', async ({page, inspectState}) => {
  await page.goto('/');
  await inspectState('menu-empty', getControl(page, 'Import a project file'));
  await tapControl(page, 'New piece');
  await inspectState('presets-grid', getControl(page, 'Blank'));

  await pauseNoticeTimers(page);
  await setDiskCapacity(page, 0);
  await tapControl(page, 'Spiral');
  await inspectState('presets-failure', page.getByText('couldn’t be saved'));
});

test('the grid and its search', async ({page, inspectState}) => {
  const searchField = getControl(page, 'Search by name', 'textbox');
  await page.goto('/?samples=14');
  await inspectState('menu-grid', getControl(page, 'Spiral'));
  await page.getByTestId('library-grid').evaluate((grid) => {
    grid.scrollTop = grid.scrollHeight;
  });
  await inspectState('menu-grid-end', getControl(page, 'New piece'));
  await searchField.fill('elliptic');
  await inspectState('menu-search', getControl(page, 'Elliptic Bloom'));
  await searchField.fill('nebula');
  await inspectState('menu-search-no-match', page.getByText('No pieces found'));
});

test('the actions of a project', async ({page, inspectState}) => {
  async function chooseAction(label) {
    await tapControl(page, `Actions for ${LONG_NAME}`);
    await tapControl(page, label);
  }
  async function submitName(name) {
    await getControl(page, 'Name', 'textbox').fill(name);
    await tapControl(page, 'Save');
  }
  await page.goto('/?samples=5');
  await tapControl(page, 'Actions for Spiral');
  await inspectState('menu-actions', getControl(page, 'Duplicate'));
  await stallWorkers(page);
  await tapControl(page, 'Rename');
  await inspectState('menu-rename', getControl(page, 'Name', 'textbox'));
  await submitName('');
  await inspectState('menu-rename-empty', page.getByText('Enter a name.'));
  await submitName(`${LONG_NAME}!`);
  await inspectState('menu-rename-too-long', page.getByText('60 characters'));
  await submitName(LONG_NAME);
  await inspectState('menu-long-name', getControl(page, LONG_NAME));
  await tapControl(page, `Actions for ${LONG_NAME}`);
  await inspectState('menu-actions-long-name', getControl(page, 'Duplicate'));
  await tapControl(page, 'Delete');
  await inspectState('menu-delete', getControl(page, /^Delete/, 'dialog'));
  await tapControl(page, 'Cancel');

  await pauseNoticeTimers(page);
  await chooseAction('Share project file');
  await inspectState('menu-share-busy', page.getByText('Preparing the file…'));
  await setDiskCapacity(page, 0);
  await failWorkers(page);
  await inspectState(
    'menu-share-failure',
    page.getByText('couldn’t be shared'),
  );
  await chooseAction('Duplicate');
  await inspectState(
    'menu-duplicate-failure',
    page.getByText('couldn’t be saved'),
  );
  await chooseAction('Rename');
  await submitName('Harbor');
  await inspectState(
    'menu-rename-failure',
    page.getByText('couldn’t be renamed'),
  );
  await tapControl(page, 'Cancel');
  await rejectMethod(page, 'fileSystem', 'deletePath');
  await chooseAction('Delete');
  await tapControl(page, 'Delete');
  await inspectState(
    'menu-delete-failure',
    page.getByText('couldn’t be deleted'),
  );
});

test('unreadable files and missing thumbnails', async ({
  page,
  inspectState,
}) => {
  const project = copyPreset('Spiral', {updatedAt: new Date().toISOString()});
  await stallWorkersOnLoad(page);
  await startWithDocuments(page, {
    'projects/damaged.json': '{"name": "Lich',
    'projects/newer.json': '{"fileVersion": 99}',
    'projects/spiral.json': JSON.stringify(project),
  });
  await inspectState(
    'menu-thumbnail-pending',
    page.getByTestId('thumbnail-placeholder'),
  );
  await failWorkers(page);
  await page.getByTestId('thumbnail-placeholder').waitFor({state: 'detached'});
  await inspectState('menu-thumbnail-failure', getControl(page, 'Spiral'));
  await tapControl(page, 'Newer piece');
  await inspectState('menu-newer-file', page.getByText('Update the app'));
  await tapControl(page, 'Keep');
  await tapControl(page, 'Damaged piece');
  await inspectState(
    'menu-damaged-file',
    page.getByText('Its file is damaged'),
  );
  await tapControl(page, 'Delete');
  await inspectState(
    'menu-damaged-file-delete',
    page.getByText('Delete this piece?'),
  );
});

test('a lossy export', async ({page, inspectState}) => {
  const spiral = copyPreset('Spiral');
  const bends = ['split', 'hemisphere'].map((type) => ({type, amount: 1}));
  const project = {...spiral, moves: [{...spiral.moves[0], bends}]};
  await startWithDocuments(page, {
    'projects/spiral.json': JSON.stringify(project),
  });
  await tapControl(page, 'Actions for Spiral');
  await tapControl(page, 'Export .flame');
  await inspectState('menu-flame-warnings', getControl(page, 'Export'));
});

import {createBend} from '../../lib/engine/bends';
import {createLens} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {openProject} from '../support/app';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {waitForTiles} from '../support/tiles';
import {getControl, tapControl, tapDisabledControl} from '../support/touch';

const searchBends = (page, query) =>
  getControl(page, 'Search bends', 'textbox').fill(query);

test('the list, a preview and the search', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Elliptic Flower'), {
    recentBendTypes: ['swirl', 'bubble'],
  });
  await tapControl(page, 'Bends');
  await waitForTiles(page);
  await inspectState('bends-list', getControl(page, 'Elliptic'));
  await tapControl(page, /^Jump to/);
  await inspectState('bends-groups', getControl(page, 'Recent', 'radio'));
  await tapControl(page, 'In use', 'radio');
  await tapControl(page, 'Elliptic');
  await inspectState('bends-in-use', getControl(page, 'Remove Elliptic'));
  await tapControl(page, 'After', 'radio');
  await inspectState('bends-phase', getControl(page, 'After', 'radio'));
  await tapControl(page, 'Search bends');
  await searchBends(page, 'zebra');
  await inspectState('bends-search-empty', page.getByText('No bend matches'));
  await searchBends(page, 'split');
  await waitForTiles(page);
  await inspectState('bends-search', getControl(page, 'Gap'));
  await tapControl(page, 'Split');
  await waitForTiles(page);
  await inspectState('bends-preview', getControl(page, 'Add Split'));
});

test('12 Moves, 4 bends and a Lens with a bend', async ({
  page,
  inspectState,
}) => {
  const project = buildProject({
    moveCount: 12,
    lens: createLens({bend: createBend('julia')}),
  });
  project.moves[11].bends = ['linear', 'swirl', 'polar', 'split'].map((type) =>
    createBend(type),
  );
  await openProject(page, project);
  await tapControl(page, 'Bends');
  await tapControl(page, 'Lens', 'radio');
  await tapControl(page, 'Spherical');
  await waitForTiles(page);
  await inspectState(
    'bends-of-lens',
    getControl(page, 'Replace Julia with Spherical'),
  );
  await tapControl(page, 'Move 12', 'radio');
  await tapControl(page, 'Spherical');
  await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Add Spherical');
  await inspectState('bends-limit', page.getByText('up to 4 bends'));
});

import {BUILT_IN_PALETTES} from '../../lib/project/built-in-palettes';
import {buildPalette} from '../../test/builders/project';
import {openProject} from '../support/app';
import {waitForImage} from '../support/canvas';
import {failWorkers, setDiskCapacity} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset, LONG_NAME} from '../support/projects';
import {test} from '../support/states';
import {getControl, tapControl, tapDisabledControl} from '../support/touch';

const COLORS = BUILT_IN_PALETTES.flatMap(({stops}) =>
  stops.map(({color}) => color),
);

async function openPalette(page, fields, settings) {
  await openProject(page, copyPreset('Elliptic Flower', fields), settings);
  await tapControl(page, 'Color');
  await tapControl(page, 'Edit palette');
  await getControl(page, 'Library').waitFor();
  await waitForImage(page);
}

test('the stops, a typed color and the library', async ({
  page,
  inspectState,
}) => {
  await openPalette(page);
  await inspectState('palette-edge-stop', getControl(page, 'Hue', 'slider'));
  await tapControl(page, /^Type color/);
  await inspectState('palette-typed-color', getControl(page, 'Set'));
  await getControl(page, 'Value', 'textbox').fill('#12');
  await tapControl(page, 'Set');
  await inspectState(
    'palette-typed-color-invalid',
    page.getByText('Enter a color'),
  );
  await tapControl(page, 'Cancel');

  await tapControl(page, 'Library');
  await inspectState('palette-library', getControl(page, 'Save this palette'));
  await tapControl(page, 'Save this palette');
  await inspectState('palette-name', getControl(page, 'Name', 'textbox'));
  await getControl(page, 'Name', 'textbox').fill(LONG_NAME);
  await tapControl(page, 'Save');
  await inspectState(
    'palette-library-saved',
    getControl(page, LONG_NAME, 'radio'),
  );
  await tapControl(page, 'Edit');
  await tapControl(page, 'Reverse palette');
  await tapControl(page, 'Library');
  await inspectState(
    'palette-library-edited',
    getControl(page, `Update ${LONG_NAME}`),
  );
  await tapControl(page, `Update ${LONG_NAME}`);
  await inspectState('palette-update', getControl(page, 'Update'));
  await tapControl(page, 'Update');
  await tapControl(page, `Delete ${LONG_NAME}`);
  await inspectState('palette-delete', getControl(page, 'Delete'));
  await setDiskCapacity(page, 0);
  await pauseNoticeTimers(page);
  await tapControl(page, 'Delete');
  await inspectState(
    'palette-library-save-failed',
    page.getByText('The palette couldn’t be deleted.'),
  );
});

test('32 stops, recent colors and a failed image', async ({
  page,
  inspectState,
}) => {
  await openPalette(
    page,
    {palette: buildPalette(...COLORS.slice(0, 32))},
    {recentColors: COLORS.slice(0, 6)},
  );
  await page.getByTestId('stop-markers').tap();
  await tapControl(page, 'HSL', 'radio');
  await inspectState(
    'palette-inner-stop',
    getControl(page, 'Position', 'slider'),
  );
  await getControl(page, 'Position', 'slider').scrollIntoViewIfNeeded();
  const dismissNotice = await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Add stop');
  await inspectState('palette-stop-limit', page.getByText('up to 32 stops'));
  await dismissNotice();
  await failWorkers(page);
  await tapControl(page, 'Reverse palette');
  await inspectState('palette-picture-failed', getControl(page, 'Retry'));
});

import {openProject} from '../support/app';
import {failWorkers} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {copyPreset} from '../support/projects';
import {test} from '../support/states';
import {waitForTiles} from '../support/tiles';
import {getControl, tapControl} from '../support/touch';

async function pickPhoto(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapControl(page, 'From photo');
  const chooser = await chooserPromise;
  await chooser.setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}

test('Palette and Moves', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Medallions'));
  await tapControl(page, 'Color');
  await waitForTiles(page);
  await inspectState('color-palette', getControl(page, 'Shift', 'slider'));
  await pickPhoto(page, await page.screenshot());
  await getControl(page, 'Custom', 'radio').waitFor();
  await waitForTiles(page);
  await inspectState('color-photo', getControl(page, 'Custom', 'radio'));
  const dismissNotice = await pauseNoticeTimers(page);
  await pickPhoto(page, Buffer.from('text'));
  await inspectState(
    'color-photo-failed',
    page.getByText('couldn’t be opened'),
  );
  await dismissNotice();
  await tapControl(page, 'Moves', 'radio');
  await inspectState('color-moves', getControl(page, 'Color speed', 'slider'));
  await failWorkers(page);
  await tapControl(page, 'Light', 'radio');
  await inspectState('color-tiles-failed', getControl(page, 'Ink', 'radio'));
});

test('Light', async ({page, inspectState}) => {
  await openProject(page, copyPreset('Rose Window'));
  await tapControl(page, 'Color');
  await tapControl(page, 'Light', 'radio');
  await tapControl(page, 'Radiant', 'radio');
  await tapControl(page, 'Glow', 'radio');
  await waitForTiles(page);
  await inspectState('color-light', getControl(page, 'Glow', 'slider'));
  await tapControl(page, 'White', 'radio');
  await waitForTiles(page);
  await inspectState('color-background', getControl(page, 'Custom background'));
  await tapControl(page, 'Custom background');
  await inspectState(
    'color-custom-background',
    getControl(page, 'Hue', 'slider'),
  );
});

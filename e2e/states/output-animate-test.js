import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {openProject} from '../support/app';
import {waitForImage} from '../support/canvas';
import {rejectMethod, suspendMethod} from '../support/faults';
import {pauseNoticeTimers} from '../support/notices';
import {test} from '../support/states';
import {getControl, tapControl, tapDisabledControl} from '../support/touch';

const QUICK_CLIP = {
  durationSec: 1,
  fps: 15,
  format: 'mp4',
  size: '480x480',
  quality: 'draft',
};

async function openAnimateScreen(page, presetName, changes) {
  await openProject(
    page,
    buildVersion1Preset(presetName, {clip: {...QUICK_CLIP, changes}}),
  );
  await tapControl(page, 'Render');
  await tapControl(page, 'Animate', 'radio');
  await getControl(page, 'Dive in', 'checkbox').waitFor();
  await waitForImage(page);
}

test('a clip from a starter to its export', async ({page, inspectState}) => {
  await openAnimateScreen(page, 'Marigold', []);
  const dismissNotice = await pauseNoticeTimers(page);
  await inspectState(
    'animate-starters',
    getControl(page, 'Dive in', 'checkbox'),
  );
  await tapDisabledControl(page, 'Export clip');
  await inspectState(
    'animate-export-disabled',
    page.getByText('Add a change first'),
  );
  await dismissNotice();

  const resumePreview = await suspendMethod(page, 'fileSystem', 'getFileSize');
  await tapControl(page, 'Dive in', 'checkbox');
  await tapControl(page, 'Turn', 'checkbox');
  await tapControl(page, 'Play');
  await inspectState(
    'animate-preview-busy',
    getControl(page, 'Preparing the preview', 'progressbar'),
  );
  await resumePreview();
  await inspectState('animate-preview-playing', page.locator('video'));
  await tapControl(page, 'Time', 'slider');
  await inspectState('animate-scrubbed', getControl(page, 'Play'));

  const resumeExport = await suspendMethod(page, 'clipEncoder', 'encodeClip');
  await tapControl(page, 'Export clip');
  await inspectState(
    'job-clip-poster',
    getControl(page, 'Render of Marigold', 'img').locator('[width="120"]'),
  );
  await resumeExport();
  await inspectState('result-mp4', getControl(page, 'Share'));
  await tapControl(page, 'Play');
  await page.locator('video').filter({visible: true}).dispatchEvent('error');
  await inspectState(
    'result-playback-failed',
    page.getByText('can’t play here'),
  );
  await dismissNotice();
  await tapControl(page, 'Back');
  await tapControl(page, 'Discard');

  await tapControl(page, 'Clip settings');
  await inspectState('animate-settings', getControl(page, 'Length', 'slider'));
  await tapControl(page, 'GIF', 'radio');
  await tapControl(page, 'Export clip');
  await inspectState('result-gif', getControl(page, 'Share'));
  await tapControl(page, 'Back');
  await tapControl(page, 'Discard');
  await tapDisabledControl(page, /^Story/, 'radio');
  await inspectState(
    'animate-size-disabled',
    page.getByText('Too large for a GIF'),
  );
  await dismissNotice();

  await rejectMethod(page, 'clipEncoder', 'encodeClip', 'ENCODER_INTERRUPTED');
  await tapControl(page, 'MP4', 'radio');
  await tapControl(page, /^Story/, 'radio');
  await tapControl(page, 'Clip settings');
  await tapControl(page, 'Play');
  await inspectState('animate-preview-failed', getControl(page, 'Retry'));
  await tapControl(page, 'Export clip');
  await inspectState(
    'job-encoder-interrupted',
    getControl(page, 'The video was interrupted', 'heading'),
  );
});

test('seven changes and their pickers', async ({page, inspectState}) => {
  await openAnimateScreen(page, 'Moth', [
    {targetId: 'deleted-move', param: 'rotation', from: 0, to: 360},
    {
      targetId: 'move-1',
      param: 'bendAmount',
      bendType: 'handkerchief',
      from: 0.25,
      to: -0.75,
    },
    {targetId: 'lens', param: 'rotation', from: -360, to: 360},
    {targetId: 'move-2', param: 'weight', from: 1, to: 1},
    {targetId: 'move-2', param: 'size', from: 0.3, to: 0.45},
    {targetId: 'move-2', param: 'positionX', from: 0, to: 0.3},
  ]);
  await inspectState(
    'animate-skipped-change',
    page.getByText('Its Move was deleted'),
  );
  await tapControl(page, 'Add change');
  await inspectState(
    'animate-seven-changes',
    getControl(page, 'Start', 'slider'),
  );
  await tapControl(page, /^Handkerchief amount/);
  await inspectState(
    'animate-change-editor',
    getControl(page, 'What changes, Bend amount'),
  );
  await tapControl(page, /^Target/);
  await inspectState(
    'animate-target-picker',
    getControl(page, 'Target', 'dialog'),
  );
  await tapControl(page, 'Move 2', 'radio');
  await tapControl(page, /^What changes/);
  await inspectState(
    'animate-parameter-picker',
    getControl(page, 'What changes', 'dialog'),
  );
  await tapControl(page, 'Size', 'radio');
  await tapControl(page, /^Type End/);
  await inspectState(
    'animate-value-dialog',
    getControl(page, 'Value', 'textbox'),
  );
  await tapControl(page, 'Cancel');
  await page.getByRole('button', {expanded: true}).tap();
  await tapControl(page, 'Clip settings');
  await tapControl(page, /^Story/, 'radio');
  await tapControl(page, 'Best', 'radio');
  await tapControl(page, 'Clip settings');
  await pauseNoticeTimers(page);
  await tapDisabledControl(page, 'Add change');
  await inspectState(
    'animate-add-disabled',
    page.getByText('A clip can have up to'),
  );
});

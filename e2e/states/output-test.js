import {openPreset} from '../support/app';
import {chooseSmallSize} from '../support/output';
import {test} from '../support/states';
import {getControl, tapControl} from '../support/touch';

test('Render, its custom size dialog and Animate', async ({
  page,
  inspectState,
}) => {
  await openPreset(page, 'Spiral');
  await tapControl(page, 'Render');
  await inspectState('render-image', getControl(page, 'Render image'));
  await tapControl(page, 'Custom', 'radio');
  await inspectState('width', getControl(page, 'Width', 'textbox'));
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Animate', 'radio');
  await inspectState('spin', getControl(page, 'Spin'));
  await tapControl(page, 'Add change');
  await inspectState('start', getControl(page, 'Start', 'slider'));
  await tapControl(page, /^What changes/);
  await inspectState(
    'what-changes',
    getControl(page, 'What changes', 'dialog'),
  );
});

test('a running render, its result and the photo permission prompt', async ({
  page,
  inspectState,
}) => {
  await openPreset(page, 'Spiral', '?photos=denied');
  await tapControl(page, 'Render');
  await tapControl(page, '4K', 'radio');
  await tapControl(page, /^Best/, 'radio');
  await tapControl(page, 'Render image');
  await inspectState('cancel', getControl(page, 'Cancel'));
  await tapControl(page, 'Cancel');
  await chooseSmallSize(page);
  await tapControl(page, 'Render image');
  await inspectState('share', getControl(page, 'Share'));
  await tapControl(page, 'Save to Photos');
  await inspectState('share-instead', getControl(page, 'Share instead'));
});

test('a failed live picture and a failed render', async ({
  page,
  inspectState,
}) => {
  await openPreset(page, 'Spiral', '?worker=failing');
  await inspectState('retry', getControl(page, 'Retry'));
  await tapControl(page, 'Render');
  await tapControl(page, 'Render image');
  await inspectState(
    'the-render-didn-t-finish',
    getControl(page, 'The render didn’t finish', 'heading'),
  );
});

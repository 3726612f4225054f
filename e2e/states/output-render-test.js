import {openPreset} from '../support/app';
import {waitForImage} from '../support/canvas';
import {test} from '../support/states';
import {
  dragPointers,
  getCenter,
  getControl,
  tapControl,
} from '../support/touch';

async function submitSize(page, widthText, heightText) {
  await getControl(page, 'Width', 'textbox').fill(widthText);
  await getControl(page, 'Height', 'textbox').fill(heightText);
  await tapControl(page, 'Set');
}

const getSummary = (page, width, height) =>
  page.getByText(new RegExp(`^${width}\\s×\\s${height}\\s.*about`));

test('the output types and sizes of Render', async ({page, inspectState}) => {
  await openPreset(page, 'Hoarfrost');
  await tapControl(page, 'Render');
  for (const [label, width, height] of [
    ['Screen', '\\d+', '\\d+'],
    ['4K', 3840, 2160],
    ['Portrait', 1080, 1350],
    ['Square', 1080, 1080],
  ]) {
    await tapControl(page, label, 'radio');
    await waitForImage(page);
    await inspectState(
      `render-${label.toLowerCase()}`,
      getSummary(page, width, height),
    );
  }
  await tapControl(page, 'Transparent background', 'switch');
  await inspectState(
    'render-transparent',
    page.getByRole('switch', {checked: true}),
  );

  await tapControl(page, 'Time-lapse', 'radio');
  await inspectState(
    'render-time-lapse',
    getControl(page, 'Render time-lapse'),
  );
  await tapControl(page, 'Wallpaper', 'radio');
  await inspectState('render-wallpaper', getControl(page, 'Render wallpaper'));
  await tapControl(page, 'Image', 'radio');

  const from = await getCenter(page.getByTestId('crop-preview'));
  await dragPointers(page, {from, to: {x: from.x + 40, y: from.y + 20}});
  await inspectState('render-reframed', getControl(page, 'Reset framing'));

  await tapControl(page, 'Custom', 'radio');
  await inspectState(
    'render-custom-dialog',
    getControl(page, 'Width', 'textbox'),
  );
  await submitSize(page, '9000', '');
  await inspectState(
    'render-custom-errors',
    page.getByText('Use 16 to 8192').first(),
  );
  await submitSize(page, '8192', '16');
  await inspectState('render-custom-extreme', getSummary(page, 8192, 16));
});

test('Render without wallpaper support and with a failed worker', async ({
  page,
  inspectState,
}) => {
  await openPreset(page, 'Hoarfrost', '?worker=failing&wallpaper=unsupported');
  await tapControl(page, 'Render');
  await tapControl(page, 'Screen', 'radio');
  await inspectState('render-preview-failed', getControl(page, 'Retry'));
  await tapControl(page, 'Render image');
  await inspectState(
    'job-worker-failed',
    getControl(page, 'The render didn’t finish', 'heading'),
  );
});

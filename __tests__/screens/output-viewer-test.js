import {screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {compressPngRows, createPngWriter} from '../../lib/formats/png';
import OutputViewer from '../../lib/screens/result/OutputViewer';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {dragPointers, pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

const FORMAT = {width: 8191, height: 8192, hasAlpha: true};
const GROUP_ROW_COUNT = 32;

/** The red of each pixel is its column modulo 256, and the green is its row modulo 32. */
const ROW_GROUP = compressPngRows(
  new Uint8ClampedArray(4 * FORMAT.width * GROUP_ROW_COUNT).map(
    (_, index) =>
      [
        ((index / 4) % FORMAT.width) % 256,
        Math.floor(index / 4 / FORMAT.width),
        0,
        255,
      ][index % 4],
  ),
  FORMAT,
);

// The screen has 195 × 422 pixels.
beforeEach(() => {
  const metrics = {...Dimensions.get('window'), scale: 0.5};
  Dimensions.set({window: metrics, screen: metrics});
});

async function openViewer() {
  const services = createScreenServices();
  const path = `${services.fileSystem.cachesDirectory}/large.png`;
  const {appendRows, rowGroups} = createPngWriter(FORMAT);
  const parts = Array.from({length: FORMAT.height / GROUP_ROW_COUNT}, () =>
    appendRows(ROW_GROUP),
  );
  await services.fileSystem.writeBytes(path, Buffer.concat(parts));
  const viewer = (
    <OutputViewer
      file={{path, mimeType: 'image/png'}}
      request={{...FORMAT, isTransparent: true, project: buildProject()}}
      rowGroups={rowGroups}
      onClose={() => {}}
    />
  );
  await renderScreen(() => viewer, {services});
  return services;
}

async function waitForFrame({drawFrame}) {
  await waitFor(() => expect(screen.queryByLabelText('Sharpening')).toBeNull());
  return drawFrame.mock.lastCall[0];
}

describe('an image of 67 megapixels', () => {
  it('is decoded at no more than 2048 pixels a side', async () => {
    await openViewer();

    expect(await screen.findByLabelText('Test piece')).toHaveStyle({
      width: 4096,
      height: 4096,
    });
  });

  it('shows the central pixels of the file at 100%', async () => {
    const services = await openViewer();

    await pressControl('100%', 'radio');

    const {width, height, pixels} = await waitForFrame(services);
    expect([width, height]).toEqual([195, 422]);
    expect([pixels[0], pixels[1]]).toEqual([3998 % 256, 3885 % 32]);
  });

  it('shows the pixels that a drag uncovers', async () => {
    const services = await openViewer();
    await pressControl('100%', 'radio');

    await dragPointers('zoom-area', [{x: 0, y: 0}], [{x: 300, y: 200}]);

    const {pixels} = await waitForFrame(services);
    expect([pixels[0], pixels[1]]).toEqual([3848 % 256, 3785 % 32]);
  });

  it('stops at the corner of the file', async () => {
    const services = await openViewer();
    await pressControl('100%', 'radio');

    await dragPointers('zoom-area', [{x: 0, y: 0}], [{x: 1e5, y: 1e5}]);

    const {pixels} = await waitForFrame(services);
    expect([pixels[0], pixels[1]]).toEqual([0, 0]);
  });

  it('hides the reduced copy under transparent pixels', async () => {
    const services = await openViewer();

    await pressControl('100%', 'radio');

    await waitForFrame(services);
    expect(screen.getByLabelText('Test piece')).not.toBeVisible();
  });

  it('reports a file that cannot be read', async () => {
    const {fileSystem} = await openViewer();
    jest.spyOn(fileSystem, 'readBytes').mockRejectedValue(new Error('Failed'));

    await pressControl('100%', 'radio');

    expect(await screen.findByText(/can’t be shown here/)).toBeOnTheScreen();
  });
});

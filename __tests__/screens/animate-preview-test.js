import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createPreviewRequests} from '../../lib/screens/animate/clip-requests';
import {buildClipProject} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {openAnimateScreen} from '../../test/drivers/animate';
import {readSavedProject} from '../../test/drivers/library';
import {countOutputFiles} from '../../test/drivers/output-files';
import {
  dragHorizontally,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';

/** The fake encoder writes the parameters of its clip as JSON. */
const readStubFile = async ({fileSystem}, path) =>
  JSON.parse(await fileSystem.readText(path));

describe('the preview', () => {
  const expectPreviewFile = (services, expected) =>
    waitFor(async () => {
      const {path} = screen.getByTestId('video-player').props;
      expect(await readStubFile(services, path)).toMatchObject(expected);
    });

  /** Waits for the last stage of a square preview, so that no stage ends outside of `act`. */
  async function findPlayer(services) {
    await expectPreviewFile(services, {width: 384});
    return screen.getByTestId('video-player');
  }

  it('is a small MP4 with the length and shape of the clip', async () => {
    const services = await openAnimateScreen(
      buildClipProject({durationSec: 3, fps: 30, size: '1080x1920'}),
    );

    await pressControl('Play');

    await expectPreviewFile(services, {
      format: 'mp4',
      width: 288,
      height: 512,
      fps: 15,
      frameCount: 45,
    });
  });

  it.each([1, 9 / 16])(
    'starts with at least 140,000 samples a frame at the aspect ratio %d',
    (aspectRatio) => {
      const [{width, height, passes}] = createPreviewRequests(
        buildProject(),
        {},
        aspectRatio,
      );

      expect(width * height * passes).toBeGreaterThanOrEqual(140000);
    },
  );

  it('starts before the search for starters', async () => {
    const {renderer} = await openAnimateScreen();

    await screen.findByRole('checkbox', {name: 'Dive in'});

    expect(renderer.startScene.mock.invocationCallOrder[0]).toBeLessThan(
      renderer.findStarters.mock.invocationCallOrder[0],
    );
  });

  it('waits for Play under Reduce Motion', async () => {
    const services = await openAnimateScreen();

    await pressControl('Play');

    expect(await findPlayer(services)).toHaveProp('isPaused', false);
  });

  it('keeps playing after an edit under Reduce Motion', async () => {
    const services = await openAnimateScreen();
    await pressControl('Play');
    await pressControl('Clip settings');

    await typeNumber('Length', '2');

    await expectPreviewFile(services, {frameCount: 30});
    expect(await findPlayer(services)).toHaveProp('isPaused', false);
  });

  it('recovers from a playback error by Retry', async () => {
    const services = await openAnimateScreen();
    await pressControl('Play');
    await fireEvent(await findPlayer(services), 'error');

    await pressControl('Retry');

    expect(await findPlayer(services)).toBeOnTheScreen();
  });

  it('names a full disk as the cause of a failure', async () => {
    const {fileSystem} = await openAnimateScreen();
    fileSystem.setCapacity(0);

    await pressControl('Play');

    expect(
      await screen.findByText(/^Not enough space to play/),
    ).toBeOnTheScreen();
  });

  it('shows the time of the player', async () => {
    const services = await openAnimateScreen(
      buildClipProject({durationSec: 4}),
    );
    await pressControl('Play');

    await fireEvent(await findPlayer(services), 'progress', 1.6);

    expect(screen.getByText('1.6 / 4 s')).toBeOnTheScreen();
  });

  it('renders the frame under the scrubber', async () => {
    const changes = [{targetId: 'move-1', param: 'weight', from: 1, to: 5}];
    const {renderer} = await openAnimateScreen(buildClipProject({changes}));

    await dragHorizontally('slider-Time', 12, 400);

    expect(renderer.startScene.mock.lastCall[0].project.moves[0].weight).toBe(
      5,
    );
  });

  it('fits the largest frame of the loop', async () => {
    const changes = [{targetId: 'move-1', param: 'weight', from: 1, to: 5}];
    const services = await openAnimateScreen(
      buildClipProject({changes, loopMode: 'alternate'}),
    );
    services.renderer.measureBounds.mockImplementation(
      async ({moves: [{weight}]}) => ({
        center: {x: 0, y: 0},
        radii: {x: weight, y: 1},
        rotation: 0,
      }),
    );

    await pressControl('Fit');

    await waitFor(async () =>
      expect((await readSavedProject(services)).framings).toMatchObject({
        '1.00': {zoom: 0.2},
      }),
    );
  });

  it('deletes a file that is replaced before it is shown', async () => {
    const services = await openAnimateScreen();
    const secondFileWritten = new Promise((resolve) => {
      jest
        .spyOn(services.fileSystem, 'getFileSize')
        .mockResolvedValueOnce(1)
        .mockImplementationOnce(async () => {
          setImmediate(resolve);
          return 1;
        });
    });
    await pressControl('Play');

    // `act` holds every render until both files exist.
    await act(() => secondFileWritten);

    await expectPreviewFile(services, {width: 384});
    expect(await countOutputFiles(services)).toBe(1);
  });

  it('leaves no file behind', async () => {
    const services = await openAnimateScreen();
    await pressControl('Play');
    await findPlayer(services);

    await pressControl('Back');

    await waitFor(async () => expect(await countOutputFiles(services)).toBe(0));
  });
});

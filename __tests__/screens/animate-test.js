import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createLens} from '../../lib/project/create-project';
import {parseProject} from '../../lib/project/parse-project';
import AnimateScreen from '../../lib/screens/animate/AnimateScreen';
import {createPreviewRequests} from '../../lib/screens/animate/clip-requests';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {readSavedProject} from '../../test/drivers/library';
import {countOutputFiles} from '../../test/drivers/output-files';
import {renderScreen} from '../../test/drivers/render-screen';
import {
  dragHorizontally,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';
import SPIRAL from '../../test/fixtures/version-1-spiral.json';

const ROTATION_ROW = 'Rotation, Move 1, 0° to 360°';

const openAnimateScreen = (
  openProject = buildClipProject(),
  services = createScreenServices(),
) => renderScreen(AnimateScreen, {openProject, services});

const getButton = (name) => screen.getByRole('button', {name});

/** The fake encoder writes the parameters of its clip as JSON. */
const readStubFile = async ({fileSystem}, path) =>
  JSON.parse(await fileSystem.readText(path));

describe('changes', () => {
  it('are required for an export', async () => {
    await openAnimateScreen(buildProject());

    expect(getButton('Export clip')).toBeDisabled();
  });

  it('are added by a starter', async () => {
    await openAnimateScreen(buildProject());

    await pressControl('Breathe', 'checkbox');

    expect(getButton('Size, Move 1, 0.5 to 0.65')).toBeOnTheScreen();
  });

  it('loop seamlessly after a starter', async () => {
    await openAnimateScreen(buildProject());

    await pressControl('Breathe', 'checkbox');

    await pressControl('Clip settings');
    expect(screen.getByRole('radio', {name: 'Seamless'})).toBeChecked();
  });

  it('combine several starters', async () => {
    await openAnimateScreen(buildProject());

    await pressControl('Dive in', 'checkbox');
    await pressControl('Color flow', 'checkbox');

    expect(getButton('Zoom, Camera, 1× to 2×')).toBeOnTheScreen();
    expect(getButton('Shift, Colors, 0 to 1')).toBeOnTheScreen();
  });

  it('are removed by a second press of their starter', async () => {
    await openAnimateScreen(buildProject());
    await pressControl('Dive in', 'checkbox');

    await pressControl('Dive in', 'checkbox');

    expect(screen.queryByText('Zoom')).not.toBeOnTheScreen();
  });

  it('show values that follow an edit of their Move', async () => {
    const change = {
      targetId: 'move-1',
      param: 'size',
      from: 1,
      to: 0.5,
      baseValue: 1,
    };

    await openAnimateScreen(buildClipProject({changes: [change]}));

    expect(getButton('Size, Move 1, 0.5 to 0.25')).toBeOnTheScreen();
  });

  it('do not export the orbit of a centered Move, and say why', async () => {
    await openAnimateScreen(parseProject(SPIRAL).project);
    await pressControl('Orbit', 'checkbox');
    await pressControl(/^Direction, Move 2/);

    await pressControl('Target, Move 2');
    await pressControl('Move 1', 'radio');

    expect(screen.getByText(/^A frame at the center/)).toBeOnTheScreen();
    expect(getButton('Export clip')).toBeDisabled();
  });

  it('say so when their frames look the same', async () => {
    const services = createScreenServices();
    services.renderer.measureMotion.mockResolvedValue({distance: 0});

    await openAnimateScreen(buildClipProject(), services);

    expect(
      await screen.findByText('Barely changes the picture'),
    ).toBeOnTheScreen();
  });

  it('disable the add button at 7', async () => {
    await openAnimateScreen(
      buildClipProject({changes: Array(6).fill(FULL_ROTATION)}),
    );

    await pressControl('Add change');

    expect(screen.getByText(/· 7 of 7$/)).toBeOnTheScreen();
    expect(getButton('Add change')).toBeDisabled();
  });

  it('are saved in the project with their target, parameter and values', async () => {
    const lens = createLens({bend: {type: 'swirl', amount: 0.8}});
    const services = await openAnimateScreen(buildProject({lens}));

    await pressControl('Add change');
    await pressControl('Target, Move 1');
    await pressControl('Lens', 'radio');
    await pressControl('What changes, Rotation');
    await pressControl('Swirl amount', 'radio');
    await typeNumber('End', '-1,5');

    await waitFor(async () =>
      expect((await readSavedProject(services)).clip.changes).toEqual([
        {
          targetId: 'lens',
          param: 'bendAmount',
          bendType: 'swirl',
          baseValue: 0.8,
          from: 0.8,
          to: -1.5,
        },
      ]),
    );
  });

  it('can be removed', async () => {
    await openAnimateScreen();
    await pressControl(ROTATION_ROW);

    await pressControl('Remove change');

    expect(screen.queryByText('Rotation')).not.toBeOnTheScreen();
  });

  it('return on Undo after their removal', async () => {
    await openAnimateScreen();
    await pressControl(ROTATION_ROW);
    await pressControl('Remove change');

    await pressControl('Undo');

    expect(getButton(ROTATION_ROW)).toBeOnTheScreen();
  });

  it('return on Redo after Undo', async () => {
    await openAnimateScreen(buildProject());
    await pressControl('Dive in', 'checkbox');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(getButton('Zoom, Camera, 1× to 2×')).toBeOnTheScreen();
  });

  it('name a position as the Editor does', async () => {
    const change = {targetId: 'move-1', param: 'positionX', from: 0, to: 1};

    await openAnimateScreen(buildClipProject({changes: [change]}));

    expect(getButton('Left–right, Move 1, 0 to 1')).toBeOnTheScreen();
  });

  it('list each target with its bends', async () => {
    const lens = createLens({bend: {type: 'swirl', amount: 0.8}});
    await openAnimateScreen(buildClipProject({}, {lens}));
    await pressControl(ROTATION_ROW);

    await pressControl('Target, Move 1');

    expect(screen.getByRole('radio', {name: 'Lens'})).toHaveTextContent(
      /Swirl/,
    );
  });

  it.each([
    ['Its Move was deleted', {targetId: 'move-9'}],
    ['The Lens is off', {targetId: 'lens'}],
    ['Its bend was removed', {param: 'bendAmount', bendType: 'unknown'}],
  ])('say "%s" when they are skipped', async (reason, fields) => {
    await openAnimateScreen(
      buildClipProject({changes: [{...FULL_ROTATION, ...fields}]}),
    );

    expect(
      screen.getByText(`${reason}, so the clip skips this change.`),
    ).toBeOnTheScreen();
  });
});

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

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createLens} from '../../lib/project/create-project';
import AnimateScreen from '../../lib/screens/animate/AnimateScreen';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {readSavedProject} from '../../test/drivers/library';
import {countOutputFiles} from '../../test/drivers/output-files';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl, typeNumber} from '../../test/drivers/touch';

const ROTATION_ROW = 'Rotation, Move 1, 0° to 360°';

const openAnimateScreen = (openProject = buildClipProject()) =>
  renderScreen(AnimateScreen, {openProject});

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

    await pressControl('Breathe');

    expect(getButton('Size, Move 1, 0.50 to 0.65')).toBeOnTheScreen();
  });

  it('take the loop mode of their starter', async () => {
    await openAnimateScreen(buildProject());

    await pressControl('Breathe');

    expect(screen.getByRole('switch', {name: 'There and back'})).toBeChecked();
  });

  it('disable the add button at 7', async () => {
    await openAnimateScreen(
      buildClipProject({changes: Array(6).fill(FULL_ROTATION)}),
    );

    await pressControl('Add change');

    expect(screen.getByText('Changes · 7 of 7')).toBeOnTheScreen();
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

    expect(screen.getByText('Changes · 0 of 7')).toBeOnTheScreen();
  });

  it('return on Undo after their removal', async () => {
    await openAnimateScreen();
    await pressControl(ROTATION_ROW);
    await pressControl('Remove change');

    await pressControl('Undo');

    expect(getButton(ROTATION_ROW)).toBeOnTheScreen();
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
  const findPlayer = () => screen.findByTestId('video-player');

  const expectPreviewFile = (services, expected) =>
    waitFor(async () => {
      const {path} = screen.getByTestId('video-player').props;
      expect(await readStubFile(services, path)).toMatchObject(expected);
    });

  it('is a small MP4 with the length and shape of the clip', async () => {
    const services = await openAnimateScreen(
      buildClipProject({durationSec: 3, fps: 30, size: '1080x1920'}),
    );

    await expectPreviewFile(services, {
      format: 'mp4',
      width: 288,
      height: 512,
      fps: 15,
      frameCount: 45,
    });
  });

  it('waits for Play under Reduce Motion', async () => {
    await openAnimateScreen();

    await pressControl('Play');

    expect(await findPlayer()).toHaveProp('isPaused', false);
  });

  it('keeps playing after an edit under Reduce Motion', async () => {
    const services = await openAnimateScreen();
    await pressControl('Play');

    await typeNumber('Length', '2');

    await expectPreviewFile(services, {frameCount: 30});
    expect(await findPlayer()).toHaveProp('isPaused', false);
  });

  it('recovers from a playback error by Retry', async () => {
    const services = await openAnimateScreen();
    await expectPreviewFile(services, {width: 384});
    await fireEvent(await findPlayer(), 'error');

    await pressControl('Retry');

    expect(await findPlayer()).toBeOnTheScreen();
  });

  it('leaves no file behind', async () => {
    const services = await openAnimateScreen();
    await findPlayer();

    await pressControl('Back');

    await waitFor(async () => expect(await countOutputFiles(services)).toBe(0));
  });
});

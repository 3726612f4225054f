import {screen, waitFor} from '@testing-library/react-native';

import {createLens} from '../../lib/project/create-project';
import {parseProject} from '../../lib/project/parse-project';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {openAnimateScreen} from '../../test/drivers/animate';
import {readSavedProject} from '../../test/drivers/library';
import {pressControl, typeNumber} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';
import SPIRAL from '../../test/fixtures/version-1-spiral.json';

const ROTATION_ROW = 'Rotation, Move 1, 0° to 360°';

const getButton = (name) => screen.getByRole('button', {name});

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

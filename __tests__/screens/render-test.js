import {screen, waitFor} from '@testing-library/react-native';

import {createMove} from '../../lib/project/create-project';
import RenderScreen from '../../lib/screens/render/RenderScreen';
import {buildProject} from '../../test/builders/project';
import {readSavedProject} from '../../test/drivers/library';
import {renderScreen} from '../../test/drivers/render-screen';
import {dragPointers, enterText, pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

const openRenderScreen = (
  services = createScreenServices(),
  settings = {lastRenderSize: '16x16'},
) =>
  renderScreen(RenderScreen, {services, openProject: buildProject(), settings});

async function enterCustomSize(widthText, heightText) {
  await pressControl('Custom', 'radio');
  await enterText('Width', widthText);
  await enterText('Height', heightText);
  await pressControl('Set');
}

// On the real clock, a debounce can end outside of `act`.
beforeEach(() => jest.useFakeTimers());

it.each([
  ['Screen', '39 × 84 PNG · 60 passes'],
  ['Square', '1080 × 1080 PNG · 60 passes'],
  ['Portrait', '1080 × 1350 PNG · 60 passes'],
  ['4K', '3840 × 2160 PNG · 25 passes'],
  ['Best', '16 × 16 PNG · 400 passes'],
])('sums up %s as "%s", with an estimate', async (label, summary) => {
  await openRenderScreen();

  await pressControl(label, 'radio');

  expect(
    await screen.findByText(new RegExp(`^${summary} · about \\d+`)),
  ).toBeOnTheScreen();
});

it('shows the cost of a view that most samples miss', async () => {
  const services = createScreenServices();
  services.renderer.measurePassMultiplier.mockResolvedValue(4);

  await openRenderScreen(services, {lastRenderSize: '1000x1000'});

  expect(
    await screen.findByText(/240 passes · about 24 seconds$/),
  ).toBeOnTheScreen();
});

it('does not render a project whose Moves are all hidden', async () => {
  const openProject = buildProject({moves: [createMove({opacity: 0})]});

  await renderScreen(RenderScreen, {openProject});

  expect(screen.getByRole('button', {name: 'Render image'})).toBeDisabled();
});

it('refuses custom sides outside 16 to 8192', async () => {
  await openRenderScreen();

  await enterCustomSize('8193', '15');

  expect(screen.getAllByText('Use 16 to 8192')).toHaveLength(2);
});

it('remembers the size after a restart', async () => {
  const services = await openRenderScreen();
  await pressControl('Portrait', 'radio');

  await screen.unmount();
  await openRenderScreen(services, {});

  expect(screen.getByRole('radio', {name: 'Portrait'})).toBeChecked();
});

it('remembers a custom size after a preset size', async () => {
  await openRenderScreen();
  await enterCustomSize('1234', '567');
  await pressControl('Square', 'radio');

  await pressControl('Custom', 'radio');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('1234');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('567');
});

it('offers HD instead of 4K for a time-lapse', async () => {
  await openRenderScreen();

  await pressControl('Time-lapse', 'radio');

  expect(screen.queryByText('4K')).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'HD'})).toBeOnTheScreen();
});

describe('framing', () => {
  const getShownCamera = ({renderer}) =>
    renderer.startScene.mock.lastCall[0].project.camera;

  const dragPreview = (x, y) =>
    dragPointers('crop-preview', [{x: 0, y: 0}], [{x, y}]);

  it.each([
    ['Fit', 1],
    ['Fill', Math.SQRT2],
  ])('frames the bounds by %s', async (label, zoom) => {
    const services = await openRenderScreen();

    await pressControl(label, 'radio');

    expect(getShownCamera(services).zoom).toBeCloseTo(zoom);
    expect(screen.getByRole('radio', {name: label})).toBeChecked();
  });

  it('starts a wallpaper filled', async () => {
    await openRenderScreen();

    await pressControl('Wallpaper', 'radio');

    expect(screen.getByRole('radio', {name: 'Fill'})).toBeChecked();
  });

  it('snaps only the axis that is near the center', async () => {
    const services = await openRenderScreen();

    await dragPreview(6, 195);

    expect(getShownCamera(services)).toMatchObject({
      cx: expect.closeTo(0, 9),
      cy: expect.closeTo(-1 / 0.85),
    });
  });

  it('is stored for its aspect ratio, apart from the camera', async () => {
    const services = await openRenderScreen();

    await pressControl('Fit', 'radio');

    await waitFor(async () =>
      expect(await readSavedProject(services)).toMatchObject({
        camera: {zoom: 0.85},
        framings: {'1.00': {zoom: 1}},
      }),
    );
  });

  it.each([
    ['Square', 1],
    ['Portrait', 0.85],
  ])('of a custom square gives %s the zoom %d', async (label, zoom) => {
    const services = await openRenderScreen();
    await pressControl('Fit', 'radio');

    await pressControl(label, 'radio');

    expect(getShownCamera(services).zoom).toBe(zoom);
  });

  it('has a clock guide for a wallpaper, which can be hidden', async () => {
    await openRenderScreen();
    await pressControl('Wallpaper', 'radio');
    const guide = screen.getByTestId('clock-guide', {
      includeHiddenElements: true,
    });

    await pressControl('Clock guide', 'switch');

    expect(guide).not.toBeOnTheScreen();
  });
});

it('hides the wallpaper option where it is unsupported', async () => {
  const services = createScreenServices();
  services.deviceCapabilities.isWallpaperSupported.mockResolvedValue(false);

  await openRenderScreen(services);

  expect(screen.queryByText(/wallpaper/i)).not.toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';

import RenderScreen from '../../lib/screens/render/RenderScreen';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {enterText, pressControl} from '../../test/drivers/touch';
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

it.each([
  ['Screen', '39 × 84 PNG · 60 passes'],
  ['Square', '1080 × 1080 PNG · 60 passes'],
  ['Portrait', '1080 × 1350 PNG · 60 passes'],
  ['4K', '3840 × 2160 PNG · 25 passes'],
  ['Best, 400 passes', '16 × 16 PNG · 400 passes'],
])('sums up %s as "%s", with an estimate', async (label, summary) => {
  await openRenderScreen();

  await pressControl(label, 'radio');

  expect(
    await screen.findByText(new RegExp(`^${summary} · about \\d+`)),
  ).toBeOnTheScreen();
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

it('hides the wallpaper option where it is unsupported', async () => {
  const services = createScreenServices();
  services.deviceCapabilities.isWallpaperSupported.mockResolvedValue(false);

  await openRenderScreen(services);

  expect(screen.queryByText(/wallpaper/i)).not.toBeOnTheScreen();
});

import {fireEvent, screen} from '@testing-library/react-native';

import {createCodedError} from '../../lib/errors';
import {buildClipProject} from '../../test/builders/clip';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl, typeNumber} from '../../test/drivers/touch';

async function openAnimateScreen(openProject = buildClipProject()) {
  const services = await renderApp({openProject});
  await pressControl('Render');
  await pressControl('Animate', 'radio');
  return services;
}

const getButton = (name) => screen.getByRole('button', {name});

/** The fake encoder writes the parameters of its clip as JSON. */
const readStubFile = async ({fileSystem}, path) =>
  JSON.parse(await fileSystem.readText(path));

async function exportClip(services) {
  await pressControl('Export clip');
  await pressControl('Share');
  const [{path, mimeType}] = services.shareSheet.shareFile.mock.lastCall;
  return {mimeType, ...(await readStubFile(services, path))};
}

it('shares the framing of Render', async () => {
  const {renderer} = await renderApp({openProject: buildClipProject()});
  await pressControl('Render');
  await pressControl('Fill', 'radio');
  renderer.startScene.mockClear();

  await pressControl('Animate', 'radio');

  expect(renderer.startScene.mock.lastCall[0].project.camera.zoom).toBeCloseTo(
    Math.SQRT2,
  );
});

it('has nothing to undo from before Animate opened', async () => {
  await renderApp({openProject: buildClipProject()});
  await pressControl('Render');
  await pressControl('Fill', 'radio');

  await pressControl('Animate', 'radio');

  expect(getButton('Undo')).toBeDisabled();
});

describe('the export', () => {
  it('has the chosen length, frame rate and size', async () => {
    const services = await openAnimateScreen();

    await pressControl('Clip settings');
    await typeNumber('Length', '20');
    await pressControl('24 fps', 'radio');
    await pressControl('Story, 1080×1920', 'radio');

    expect(await exportClip(services)).toEqual({
      mimeType: 'video/mp4',
      format: 'mp4',
      width: 1080,
      height: 1920,
      fps: 24,
      frameCount: 480,
    });
  });

  it('falls back to a size that a GIF can carry', async () => {
    const services = await openAnimateScreen(
      buildClipProject({size: '1080x1920'}),
    );

    await pressControl('Clip settings');
    await pressControl('GIF', 'radio');

    expect(await exportClip(services)).toMatchObject({
      mimeType: 'image/gif',
      width: 720,
      height: 720,
    });
  });

  it('says that switching apps interrupted it, and offers Retry', async () => {
    const {clipEncoder} = await openAnimateScreen();
    jest
      .spyOn(clipEncoder, 'encodeClip')
      .mockRejectedValue(createCodedError('ENCODER_INTERRUPTED', 'Reclaimed'));

    await pressControl('Export clip');

    expect(
      await screen.findByText(/^Switching apps stopped/),
    ).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  it('can still be shared when it cannot be played', async () => {
    await exportClip(await openAnimateScreen());
    await pressControl('Play');

    await fireEvent(screen.getByTestId('video-player'), 'error');

    expect(screen.getByText(/^The clip can’t play here/)).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });
});

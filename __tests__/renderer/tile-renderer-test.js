import {ERROR_CODES} from '../../lib/errors';
import {createTileRenderer} from '../../lib/renderer/tile-renderer';
import {buildProject} from '../../test/builders/project';
import {getPixel} from '../../test/drivers/frame-metrics';
import {createInProcessPool} from '../../test/fakes/in-process-worker';

const OPTIONS = {side: 16};

it('returns the cached tile of a project with the same image', async () => {
  const renderTile = createTileRenderer(createInProcessPool());
  const frame = await renderTile(buildProject(), OPTIONS);

  expect(await renderTile(buildProject({name: 'Copy'}), OPTIONS)).toBe(frame);
});

it('renders again for a project with another image', async () => {
  const renderTile = createTileRenderer(createInProcessPool());
  await renderTile(buildProject(), OPTIONS);

  const frame = await renderTile(
    buildProject({background: '#102030'}),
    OPTIONS,
  );

  expect(getPixel(frame, 0, 0)).toEqual([0x10, 0x20, 0x30, 255]);
});

it('waits while background requests are suspended', async () => {
  const workerPool = createInProcessPool();
  const controller = new AbortController();
  workerPool.suspendBackground();
  const tile = createTileRenderer(workerPool)(buildProject(), {
    ...OPTIONS,
    signal: controller.signal,
  });
  // A larger tile that starts later finishes later, unless the first is held.
  await createTileRenderer(createInProcessPool())(buildProject(), {side: 96});

  controller.abort();

  await expect(tile).rejects.toMatchObject({code: ERROR_CODES.CANCELLED});
});

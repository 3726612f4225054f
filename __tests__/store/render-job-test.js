import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {writeOutput} from '../../lib/exporter/write-output';
import {createRenderer} from '../../lib/renderer';
import {createStore} from '../../lib/store';
import {runRenderJob, selectRenderJob} from '../../lib/store/render-job';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildClipProject} from '../../test/builders/clip';
import {countOutputFiles} from '../../test/drivers/output-files';
import {createInProcessPool} from '../../test/fakes/in-process-worker';

const IMAGE_REQUEST = {
  outputType: 'image',
  project: buildClipProject({}, {name: 'Dawn/dusk'}),
  width: 64,
  height: 48,
  passes: 4,
};
const CLIP_REQUEST = {...IMAGE_REQUEST, outputType: 'clip'};

function createServices({capacity, failureCode} = {}) {
  const fileSystem = createMemoryFileSystem({capacity});
  const workerPool = createInProcessPool();
  return {
    fileSystem,
    workerPool,
    renderer: createRenderer(workerPool),
    clipEncoder: createFakeClipEncoder({
      fileSystem,
      failureCode,
      encodingDurationMs: 0,
    }),
  };
}

const startJob = (store, request, onPreview) =>
  store.dispatch(runRenderJob({request, onPreview}));

const getJob = (store) => selectRenderJob(store.getState());

describe('a successful job', () => {
  it.each([IMAGE_REQUEST, CLIP_REQUEST])(
    'is idle, running, encoding and done for the type $outputType',
    async (request) => {
      const store = createStore(createServices());
      const states = new Set([getJob(store).state]);
      store.subscribe(() => states.add(getJob(store).state));

      await startJob(store, request);

      expect([...states]).toEqual(['idle', 'running', 'encoding', 'done']);
    },
  );

  it('reports progress that rises from 0 to 1', async () => {
    const store = createStore(createServices());
    const values = [];
    store.subscribe(() => values.push(getJob(store).progress));

    await startJob(store, IMAGE_REQUEST);

    expect(values).toEqual([0, ...values.slice(1, -1).sort(), 1]);
    expect(new Set(values).size).toBeGreaterThan(5);
  });

  it('previews a draft of a clip before the encoder takes a frame', async () => {
    const store = createStore(createServices());
    const onPreview = jest.fn();

    await startJob(store, CLIP_REQUEST, onPreview);

    expect(onPreview.mock.calls).toMatchObject([[{width: 16, height: 12}]]);
  });

  it.each([
    ['image', 'Dawn dusk.png'],
    ['wallpaper', 'Dawn dusk.png'],
    ['timeLapse', 'Dawn dusk.mp4'],
    ['clip', 'Dawn dusk.mp4'],
  ])('names the file of the type %s "%s"', async (outputType, fileName) => {
    const store = createStore(createServices());

    await startJob(store, {...IMAGE_REQUEST, outputType, durationSec: 10});

    expect(getJob(store).outputPath.split('/').at(-1)).toBe(fileName);
  });
});

it('multiplies the passes of a view that most samples miss', async () => {
  async function readOutput(passes, multiplier) {
    const services = createServices();
    services.renderer.measurePassMultiplier = async () => multiplier;
    const store = createStore(services);
    await startJob(store, {...IMAGE_REQUEST, passes});
    return services.fileSystem.readBytes(getJob(store).outputPath);
  }

  expect(await readOutput(4, 3)).toEqual(await readOutput(12, 1));
});

describe('a failing job', () => {
  const NO_SPACE_JOB = {
    state: 'failed',
    error: 'Not enough space',
    outputPath: null,
  };

  it('does not start when the file would not fit', async () => {
    const store = createStore(createServices({capacity: 50e6}));
    const onPreview = jest.fn();

    await startJob(
      store,
      {...IMAGE_REQUEST, width: 8192, height: 8192},
      onPreview,
    );

    expect(getJob(store)).toMatchObject(NO_SPACE_JOB);
    expect(onPreview).not.toHaveBeenCalled();
  });

  it('leaves no file when the disk fills part-way', async () => {
    const services = createServices();
    const store = createStore(services);

    await startJob(store, IMAGE_REQUEST, () =>
      services.fileSystem.setCapacity(100),
    );

    expect(getJob(store)).toMatchObject(NO_SPACE_JOB);
    expect(await countOutputFiles(services)).toBe(0);
  });

  it.each([
    ['NO_SPACE', 'Not enough space'],
    ['ENCODER_INTERRUPTED', 'The video was interrupted'],
    ['E_ENCODER_FAILED', 'The render didn’t finish'],
  ])('reports the encoder error %s as "%s"', async (failureCode, error) => {
    const store = createStore(createServices({failureCode}));

    await startJob(store, CLIP_REQUEST);

    expect(getJob(store)).toMatchObject({state: 'failed', error});
  });
});

describe('a cancelled job', () => {
  it('is cancelled without waiting for a reply', async () => {
    const clipEncoder = {encodeClip: () => new Promise(() => {})};
    const store = createStore({...createServices(), clipEncoder});
    const promise = startJob(store, CLIP_REQUEST);

    promise.abort();
    await promise;

    expect(getJob(store)).toMatchObject({state: 'cancelled', error: null});
  });

  it('does not affect the job that replaces it', async () => {
    const store = createStore(createServices());
    const states = new Set();
    store.subscribe(() => states.add(getJob(store).state));

    startJob(store, IMAGE_REQUEST).abort();
    await startJob(store, IMAGE_REQUEST);

    expect([...states]).toEqual(['running', 'encoding', 'done']);
  });

  it('leaves no file, even when the last bytes were already written', async () => {
    const services = createServices();
    const controller = new AbortController();
    const onProgress = ({progress}) => progress === 1 && controller.abort();

    const promise = writeOutput(services, IMAGE_REQUEST, {
      signal: controller.signal,
      onProgress,
    });

    await expect(promise).rejects.toMatchObject({code: 'CANCELLED'});
    expect(await countOutputFiles(services)).toBe(0);
  });
});

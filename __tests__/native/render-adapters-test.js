import '../../test/fakes/native/mock-device-libraries';

import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  createWorkletRuntime,
  removeSerializableMapping,
} from 'react-native-worklets';

import {createWorker} from '../../lib/native/create-worker';
import PixelView from '../../lib/native/PixelView';
import VideoPlayer from '../../lib/native/VideoPlayer';
import {createProject} from '../../lib/project/create-project';
import {renderFrame} from '../../lib/renderer/render-frame';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {device, resetDevice} from '../../test/fakes/native/device';

beforeEach(() => resetDevice('ios'));

describe('createWorker', () => {
  it('starts a runtime without networking', () => {
    createWorker();

    expect(createWorkletRuntime).toHaveBeenCalledWith(
      expect.objectContaining({enableNetworking: false}),
    );
  });

  it('renders a frame through the worker pool', async () => {
    const workerPool = createWorkerPool(createWorker, 2);
    const project = createProject({background: '#102030'});

    const {pixels} = await renderFrame(workerPool, project, {
      width: 32,
      height: 16,
      passes: 4,
    });

    expect(pixels).toHaveLength(32 * 16 * 4);
    expect(Array.from(pixels.subarray(0, 4))).toEqual([0x10, 0x20, 0x30, 0xff]);
  });

  it('delivers a null reply as null', async () => {
    expect(await createWorker().sendRequest({type: 'loadModules'})).toBeNull();
  });

  it('rejects with the message of an error on the runtime', async () => {
    await expect(createWorker().sendRequest({type: 'unknown'})).rejects.toThrow(
      'got unknown',
    );
  });

  it('removes the cache entries of a sent buffer and of the objects that hold it', async () => {
    const batch = {records: new Uint32Array(4)};
    const request = {type: 'loadModules', batch, camera: {zoom: 1}};
    removeSerializableMapping.mockClear();

    await createWorker().sendRequest(request);

    expect(removeSerializableMapping.mock.calls.flat()).toEqual([
      batch.records,
      batch,
      request,
    ]);
  });

  it('collects garbage after a session is closed', async () => {
    globalThis.gc.mockClear();

    await createWorker().sendRequest({type: 'closeSession', sessionId: -1});

    expect(globalThis.gc).toHaveBeenCalled();
  });

  it('rejects the queued requests of a terminated worker', async () => {
    const worker = createWorker();
    const reply = worker.sendRequest({type: 'closeSession', sessionId: -1});

    worker.terminate();

    await expect(reply).rejects.toThrow('aborted');
  });
});

describe('PixelView', () => {
  const ref = createRef();
  const getImageProps = (index = 0) =>
    screen.root.queryAll(({type}) => type === 'SkiaImage')[index].props;
  const getDisposalFlags = () =>
    device.skiaImages.map(({isDisposed}) => isDisposed);

  function drawUniformFrame(value) {
    const pixels = new Uint8ClampedArray(8).fill(value);
    ref.current.drawFrame({width: 2, height: 1, pixels});
  }

  const waitForUniformFrame = (value) =>
    waitFor(() =>
      expect(getImageProps().image.value.data.bytes[0]).toBe(value),
    );

  beforeEach(() => render(<PixelView ref={ref} />));

  it('has no image before the first frame', () => {
    expect(getImageProps().image.value).toBeNull();
  });

  it('shows a frame as an RGBA image with straight alpha', async () => {
    drawUniformFrame(1);
    await waitForUniformFrame(1);

    expect(getImageProps().image.value.info).toEqual({
      width: 2,
      height: 1,
      colorType: 'RGBA_8888',
      alphaType: 'Unpremul',
    });
  });

  it('scales the image to cover its bounds', async () => {
    await fireEvent(screen.root, 'layout', {
      nativeEvent: {layout: {x: 5, y: 9, width: 300, height: 200}},
    });

    expect(getImageProps().fit).toBe('cover');
    expect(getImageProps().rect.value).toEqual({
      x: 0,
      y: 0,
      width: 300,
      height: 200,
    });
  });

  it('smooths a magnified frame with the cubic B-spline', async () => {
    await fireEvent(screen.root, 'layout', {
      nativeEvent: {layout: {width: 300, height: 200}},
    });

    drawUniformFrame(1);

    await waitFor(() =>
      expect(getImageProps().sampling.value).toEqual({B: 1, C: 0}),
    );
  });

  it('skips a frame that is superseded while another is in flight', async () => {
    [1, 2, 3].forEach(drawUniformFrame);
    await waitForUniformFrame(3);

    expect(device.skiaImages.map(({data}) => data.bytes[0])).toEqual([1, 3]);
  });

  it('disposes the pixel data once the image holds it', () => {
    drawUniformFrame(1);

    expect(device.skiaImages[0].data.isDisposed).toBe(true);
  });

  it('disposes a replaced image and keeps the visible one', async () => {
    [1, 2].forEach(drawUniformFrame);

    await waitFor(() => expect(getDisposalFlags()).toEqual([true, false]));
  });

  it('shows the previous frame under one that is fading in', async () => {
    drawUniformFrame(1);
    await waitForUniformFrame(1);

    ref.current.drawFrame(
      {width: 1, height: 1, pixels: Uint8ClampedArray.of(2, 2, 2, 2)},
      1e6,
    );
    await waitFor(() =>
      expect(getImageProps(1).opacity.value).toBeGreaterThan(0),
    );

    const layers = [0, 1].map(getImageProps);
    expect(layers.map(({image}) => image.value.data.bytes[0])).toEqual([1, 2]);
    expect(layers[0].opacity.value + layers[1].opacity.value).toBeCloseTo(1);
  });

  it('disposes the last image after unmounting', async () => {
    drawUniformFrame(1);

    await screen.unmount();

    await waitFor(() => expect(getDisposalFlags()).toEqual([true]));
  });
});

describe('VideoPlayer', () => {
  it("loops the file without interrupting other apps' audio", async () => {
    await render(<VideoPlayer isPaused={false} path="/caches/My clip.mp4" />);

    expect(screen.root.props).toMatchObject({
      source: {uri: 'file:///caches/My%20clip.mp4'},
      paused: false,
      repeat: true,
      muted: true,
      disableFocus: true,
      mixWithOthers: 'mix',
    });
  });

  it('reports a playback error', async () => {
    const onError = jest.fn();
    await render(<VideoPlayer onError={onError} path="/caches/clip.mp4" />);

    screen.root.props.onError({error: {errorCode: '23003'}});

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

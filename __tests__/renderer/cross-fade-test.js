import {fadeInLayer, MAX_LAYER_COUNT} from '../../lib/renderer/cross-fade';

function createView() {
  const stack = {value: []};
  const hiddenImages = [];
  return {
    hiddenImages,
    showImage: (image, blendMs) =>
      fadeInLayer(stack, {image, blendMs}, (layers) =>
        hiddenImages.push(...layers.map((layer) => layer.image)),
      ),
    getWeights: () =>
      Object.fromEntries(stack.value.map(({image, weight}) => [image, weight])),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, 25);
});

it('shows the first image at once', () => {
  const {showImage, getWeights} = createView();

  showImage('first', 100);

  expect(getWeights()).toEqual({first: 1});
});

it('averages the images that arrive within the blend time', () => {
  const {showImage, getWeights} = createView();

  for (const image of ['first', 'second', 'third']) {
    showImage(image, 100);
    jest.advanceTimersByTime(25);
  }

  expect(getWeights()).toEqual({first: 0.375, second: 0.375, third: 0.25});
});

it('ends on the last image, and requests no further animation frame', () => {
  const {showImage, getWeights, hiddenImages} = createView();
  showImage('first', 100);
  showImage('second', 100);

  jest.advanceTimersByTime(100);

  expect(getWeights()).toEqual({second: 1});
  expect(hiddenImages).toEqual(['first']);
  expect(jest.getTimerCount()).toBe(0);
});

it('releases the oldest image when there are too many layers', () => {
  const {showImage, hiddenImages} = createView();

  for (let index = 0; index <= MAX_LAYER_COUNT; index++) {
    showImage(index, 100);
  }

  expect(hiddenImages).toEqual([0]);
});

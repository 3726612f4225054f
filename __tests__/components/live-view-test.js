import {act, render, renderHook, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';

import {FlameTile, LivePixels} from '../../lib/components';
import Overlay from '../../lib/components/handles/Overlay';
import {useCameraListeners} from '../../lib/hooks';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';

const PROJECT = buildProject();

describe('on a screen of 3 pixels a point', () => {
  beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(3));

  it.each([
    [
      'a phone at 2 pixels a point',
      {width: 390, height: 844},
      {width: 780, height: 1688},
    ],
    [
      'a tablet at 2 megapixels',
      {width: 800, height: 1600},
      {width: 1000, height: 2000},
    ],
  ])('the live view renders %s', async (_, viewSize, expectedSize) => {
    const {renderer} = await renderScreen(() => (
      <LivePixels project={PROJECT} size={viewSize} />
    ));

    expect(renderer.startScene.mock.lastCall[0].size).toEqual(expectedSize);
  });

  it('a small tile renders once, at 2 pixels a point', async () => {
    const {renderer} = await renderScreen(() => (
      <FlameTile project={PROJECT} size={56} />
    ));

    expect(renderer.renderTile.mock.calls.map(([, {side}]) => side)).toEqual([
      112,
    ]);
  });
});

describe('an overlay', () => {
  it('covers only the part of its points and margin that is on screen', async () => {
    await render(
      <Overlay
        points={[
          {x: -500, y: 176},
          {x: 48, y: 224},
        ]}
        margin={16}
      />,
    );

    const [svg] = screen.root.queryAll(({type}) => type === 'RNSVGSvgView');
    expect(screen.root).toHaveStyle({left: 0, top: 160});
    expect(svg.props).toMatchObject({
      width: 64,
      height: 80,
      minX: 0,
      minY: 160,
    });
  });

  it('has no view when its points are off screen', async () => {
    await render(<Overlay points={[{x: -500, y: 100}]} margin={16} />);

    expect(screen.toJSON()).toBeNull();
  });
});

describe('taps on the image', () => {
  beforeEach(() => jest.useFakeTimers());

  it.each([
    ['one is a single tap', 1, {singleTapCount: 1, zooms: []}],
    ['two only zoom', 2, {singleTapCount: 0, zooms: [2]}],
  ])('%s', async (_, tapCount, expected) => {
    const outcome = {singleTapCount: 0, zooms: []};
    const {result} = await renderHook(() =>
      useCameraListeners({
        size: {width: 100, height: 100},
        getCamera: () => ({cx: 0, cy: 0, zoom: 1, rotation: 0}),
        onChange: ({zoom}) => outcome.zooms.push(zoom),
        onSingleTap: () => outcome.singleTapCount++,
      }),
    );

    for (let index = 0; index < tapCount; index++) {
      result.current.onTap({x: 50, y: 50});
    }
    await act(() => jest.runAllTimers());

    expect(outcome).toEqual(expected);
  });
});

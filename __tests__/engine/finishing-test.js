import {finishPixels} from '../../lib/engine/finishing';
import {createBand} from '../../lib/engine/histogram';
import {buildGrid, buildTone} from '../../test/builders/grid';
import {
  buildDotMove,
  buildPalette,
  buildProject,
} from '../../test/builders/project';
import {getMeanBrightness, getPixel} from '../../test/drivers/frame-metrics';
import {renderPasses} from '../../test/drivers/render-passes';

it.each([
  [
    'blends with the background',
    0.5,
    {background: '#0000c8'},
    [100, 50, 120, 255],
  ],
  [
    'shows the background where nothing was plotted',
    0,
    {background: '#102030'},
    [16, 32, 48, 255],
  ],
  [
    'gives straight alpha without a background',
    0.4,
    {isTransparent: true},
    [200, 100, 40, 102],
  ],
])('%s', (_, alpha, fields, expectedPixel) => {
  const band = createBand({width: 1, height: 1});

  const pixels = finishPixels(
    buildGrid(band, () => alpha),
    {band, tone: buildTone(fields), bloom: null},
  );

  expect([...pixels]).toEqual(expectedPixel);
});

describe('the bloom of a red disc of radius 0.3', () => {
  function renderDisc(fields, side = 100) {
    const project = buildProject({
      moves: [buildDotMove({x: 0, y: 0, bends: [{type: 'blur', amount: 0.3}]})],
      palette: buildPalette('#ff0000', '#ff0000'),
      camera: {cx: 0, cy: 0, zoom: 1},
      exposureView: {cx: 0, cy: 0, zoom: 1},
      bloom: 1,
      ...fields,
    });
    return renderPasses(project, {width: side, height: side, passes: 6});
  }
  const getHalo = (frame) =>
    getPixel(frame, 0.695 * frame.width, 0.5 * frame.height);

  it('spreads its color beyond its edge', () => {
    const [red, green] = getHalo(renderDisc());

    expect(red).toBeGreaterThan(30);
    expect(green).toBeLessThan(3);
  });

  it('is absent at a strength of 0', () => {
    expect(getHalo(renderDisc({bloom: 0}))).toEqual([0, 0, 0, 255]);
  });

  it('is the same at three times the size', () => {
    expect(getHalo(renderDisc({}, 300))[0]).toBeCloseTo(
      getHalo(renderDisc())[0],
      -1,
    );
  });

  it('reaches into the image from outside its edge', () => {
    const frame = renderDisc({camera: {cx: 1.38, cy: 0, zoom: 1}});

    expect(getPixel(frame, 0, 50)[0]).toBeCloseTo(getHalo(renderDisc())[0], -1);
  });

  it('darkens the paper around ink', () => {
    const [, green] = getHalo(
      renderDisc({blendMode: 'subtractive', background: '#ffffff'}),
    );

    expect(green).toBeLessThan(225);
  });
});

it('adds about as much light with a reduced bloom as with the full one', () => {
  const measureBrightness = (bloom, bloomReduction) =>
    getMeanBrightness(
      renderPasses(buildProject({bloom}), {
        width: 96,
        height: 128,
        passes: 8,
        bloomReduction,
      }),
    );
  const baseBrightness = measureBrightness(0, 1);

  const ratio =
    (measureBrightness(1, 2) - baseBrightness) /
    (measureBrightness(1, 1) - baseBrightness);

  expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
});

import {
  addBatch,
  createHistogram,
  readPixelSums,
} from '../../lib/engine/histogram';
import {createFullBand} from '../../lib/engine/plotter';
import {createTone, toneMapRows} from '../../lib/engine/tone-mapping';
import {buildPalette, buildProject} from '../../test/builders/project';

describe('a pixel with 10⁹ hits', () => {
  const band = createFullBand({width: 1, height: 1});
  const histogram = createHistogram(band, buildPalette('#ff6428', '#000000'));

  beforeAll(() => {
    const batch = {
      records: new Int32Array(1e6),
      sampleCount: 1e6,
      densityRecords: [],
      densitySampleCount: 0,
    };
    for (let index = 0; index < 1000; index++) {
      addBatch(histogram, batch);
    }
  });

  it('has exact sums', () => {
    expect(readPixelSums(histogram.levels, 0)).toEqual({
      count: 1e9,
      red: 255e9,
      green: 100e9,
      blue: 40e9,
    });
  });

  it('keeps its color', () => {
    const tone = createTone(buildProject({brightness: 1, gamma: 1}), {
      countScale: 1,
      maxCount: 1e9,
    });

    const pixels = toneMapRows(histogram, tone, band);

    expect([...pixels]).toEqual([255, 100, 40, 255]);
  });
});

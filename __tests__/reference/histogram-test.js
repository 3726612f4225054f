import {
  addPlot,
  createColorSums,
  readColorSums,
} from '../../lib/engine/color-sums';
import {toneMapGrid} from '../../lib/engine/tone-mapping';
import {buildTone, getCounts} from '../../test/builders/grid';

describe('a pixel with 10⁹ hits', () => {
  const sums = createColorSums({width: 1, height: 1}, [
    {r: 255, g: 100, b: 40},
  ]);

  beforeAll(() => {
    const plot = {records: new Int32Array(1e6), sampleCount: 1e6};
    for (let index = 0; index < 1000; index++) {
      addPlot(sums, plot);
    }
  });

  it('has the exact count', () => {
    expect(getCounts(readColorSums(sums))).toEqual([1e9]);
  });

  it('keeps its color', () => {
    const {values} = toneMapGrid(
      readColorSums(sums),
      buildTone({maxCount: 1e9}),
    );

    expect(Array.from(values, Math.round)).toEqual([255, 100, 40, 1]);
  });
});

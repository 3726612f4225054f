import {extractHaze} from '../../../lib/engine/density/extract-haze';
import {buildGrid, getCounts} from '../../../test/builders/grid';

/** Extracts from one block with the four `counts`, whose coarse cell holds 100 samples. */
function extractBlock({counts, fractions, evenness = 1}) {
  return extractHaze(
    buildGrid({width: 2, height: 2}, (x, y) => counts[2 * y + x]),
    buildGrid({width: 1, height: 1}, () => 100),
    {
      fractions: Float32Array.from(fractions),
      evenness: Float32Array.of(evenness),
    },
  );
}

it('scales every channel by the fraction of the samples that is haze', () => {
  const {values} = extractBlock({
    counts: [6, 2, 0, 0],
    fractions: [0, 1, 1, 1],
  });

  expect([...values]).toEqual([25 * 200, 25 * 100, 25 * 40, 25]);
});

it('takes all of the coarse cell for a block without samples', () => {
  const haze = extractBlock({counts: [0, 0, 0, 0], fractions: [1, 1, 1, 1]});

  expect(getCounts(haze)).toEqual([100]);
});

it('sums the fractions into the area', () => {
  const {areas} = extractBlock({
    counts: [6, 2, 0, 0],
    fractions: [0, 0.5, 1, 1],
  });

  expect([...areas]).toEqual([2.5]);
});

it('attenuates the haze of an uneven area', () => {
  const haze = extractBlock({
    counts: [1, 1, 1, 1],
    fractions: [1, 1, 1, 1],
    evenness: 0,
  });

  expect(getCounts(haze)[0]).toBeLessThan(80);
});

it('reads the last two columns for the last block of an odd width', () => {
  const {areas} = extractHaze(
    buildGrid({width: 3, height: 2}, () => 1),
    buildGrid({width: 2, height: 1}, () => 4),
    {
      fractions: Float32Array.of(0, 0.25, 1, 0, 0.25, 1),
      evenness: Float32Array.of(1, 1),
    },
  );

  expect([...areas]).toEqual([0.5, 2.5]);
});

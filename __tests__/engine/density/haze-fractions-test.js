import {
  computeHazeFractions,
  getLevelSettings,
} from '../../../lib/engine/density/haze-fractions';
import {REFERENCE_DENSITY} from '../../../lib/engine/exposure';
import {buildGrid} from '../../../test/builders/grid';

describe('computeHazeFractions', () => {
  /** Returns the fraction of a cell in a block whose cells each hold `count` samples. */
  function computeFraction({count, score, evenness = 0, scorePerSample = 0}) {
    const sums = buildGrid({width: 2, height: 2}, () => count);
    return computeHazeFractions(sums, {
      scores: Float32Array.of(score),
      evenness: Float32Array.of(evenness),
      hazeCount: 20,
      hazeScoreScale: 1,
      scorePerSample,
    })[0];
  }

  it('takes an empty area as haze', () => {
    expect(computeFraction({count: 0, score: 1000})).toBe(1);
  });

  it('takes an even area with the score of noise as haze, whatever its count', () => {
    expect(
      computeFraction({count: 10000, score: 1, evenness: 1}),
    ).toBeGreaterThan(0.99);
  });

  it('takes a cell as about half haze if it and its four neighbors hold hazeCount', () => {
    expect(computeFraction({count: 4, score: 100, evenness: 1})).toBeCloseTo(
      0.5,
      1,
    );
  });

  it('keeps a few samples as detail if they show structure on an empty background', () => {
    expect(computeFraction({count: 4, score: 100, evenness: 0})).toBe(0);
  });

  it('finds no haze where the score and the count are high', () => {
    expect(computeFraction({count: 100, score: 100})).toBe(0);
  });

  it('takes a dense area as detail if its samples add to the score', () => {
    expect(
      computeFraction({
        count: 1000,
        score: 1,
        evenness: 1,
        scorePerSample: 0.02,
      }),
    ).toBe(0);
  });

  it('leaves no detail of a stray sample', () => {
    expect(computeFraction({count: 0.2, score: 1})).toBe(1);
  });

  it('finds more haze in an even area than in an uneven one', () => {
    const cell = {count: 100, score: 5};

    expect(computeFraction({...cell, evenness: 1})).toBeGreaterThan(
      computeFraction({...cell, evenness: 0}),
    );
  });
});

describe('the hazeCount of getLevelSettings', () => {
  const getCountFor = (meanCount, level = 0) =>
    getLevelSettings(REFERENCE_DENSITY / meanCount, level).hazeCount;

  it('stops growing with the samples, so that the image converges', () => {
    expect(getCountFor(1e5) / getCountFor(1e4)).toBeCloseTo(1, 1);
  });

  it('exceeds a stray sample in a nearly empty view', () => {
    expect(getCountFor(1e-6)).toBeGreaterThan(2);
  });

  it('grows with the level, more slowly than the counts do', () => {
    const factor = getCountFor(25, 1) / getCountFor(25, 0);

    expect(factor).toBeGreaterThan(1);
    expect(factor).toBeLessThan(4);
  });
});

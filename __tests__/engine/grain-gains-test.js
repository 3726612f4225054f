import {createGrainGains} from '../../lib/engine/grain-gains';

/** Gives alpha = log2(1 + count · countScale). */
const buildTone = (countScale) => ({
  countScale,
  maxCount: 1,
  brightness: 1,
  gamma: 1,
});

it('lifts one sample to the alpha of a ninth of it in each of nine pixels', () => {
  const gains = createGrainGains(buildTone(9));

  expect(gains[1]).toBeCloseTo((9 * Math.log2(2)) / Math.log2(10));
});

it('allows for the one time in nine that two samples share a pixel', () => {
  const expectedAlphaSum = (8 / 9) * 2 * Math.log2(10) + Math.log2(19) / 9;

  const gains = createGrainGains(buildTone(9));

  expect(gains[2]).toBeCloseTo((9 * Math.log2(3)) / expectedAlphaSum);
});

it('changes nothing on the linear part of the tone curve', () => {
  const gains = createGrainGains(buildTone(0.01));

  expect(gains[20]).toBeCloseTo(1, 10);
});

it('stops at a gain of 4, which undoes the blur of a lone sample', () => {
  const gains = createGrainGains(buildTone(1e6));

  expect(gains[1]).toBe(4);
});

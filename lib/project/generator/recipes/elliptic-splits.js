import {IDENTITY_AFFINE} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove, PRE_BLUR_BEND} from './builders';

/** An elliptic Move, a splits Move turned by 90°, and a smooth bar in the gap that splits leaves. */
function sampleMoves({pickRandomItem, sampleNumber}) {
  const arch = buildMove({
    scale: sampleNumber(0.9, 1.5),
    angle: pickRandomItem([0, TAU / 4]),
    y: sampleNumber(-0.3, 0.3),
    colorIndex: 1,
    colorSpeed: 0.45,
    bends: [buildBend('elliptic')],
  });
  const gap = buildMove({
    scale: sampleNumber(0.95, 1.25),
    angle: TAU / 4,
    weight: sampleNumber(1.4, 2),
    colorSpeed: 0.3,
    bends: [buildBend('splits', 1, {x: sampleNumber(0.92, 1.1)})],
  });
  const bar = buildMove({
    weight: 0.12,
    colorIndex: 0.7,
    colorSpeed: 1,
    bends: [PRE_BLUR_BEND, buildBend('cylinder')],
    post: {...IDENTITY_AFFINE, a: sampleNumber(0.2, 0.6), e: 2},
  });
  return [arch, gap, bar];
}

function sampleLens({
  pickRandomItem,
  sampleAngle,
  sampleInteger,
  sampleNumber,
}) {
  const power = sampleInteger(3, 6);
  return buildLens(
    pickRandomItem([
      {
        scale: sampleNumber(0.3, 0.55),
        angle: pickRandomItem([0, TAU / 4]),
        bend: buildBend('bipolar', 2),
      },
      {
        scale: sampleNumber(0.25, 0.4),
        angle: sampleAngle(),
        x: sampleNumber(0.5, 1),
        bend: buildBend('spherical', 1.2),
      },
      {
        scale: 0.4,
        angle: sampleAngle(),
        bend: buildBend('curl', 1, {c1: sampleNumber(0.2, 0.6), c2: 0}),
      },
      {
        scale: 0.35,
        bend: buildBend('cpow', 1.3, {
          r: 1.6,
          i: 0.8,
          power: sampleInteger(2, 4),
        }),
      },
      {scale: 0.35, bend: buildBend('julian', 1.3, {power, dist: power / 2})},
    ]),
  );
}

/**
 * Elliptic splits, which resemble stained glass, seen through a conformal Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Lace', 'Plumage', 'Tapestry', 'Window', 'Arcade', 'Wings'],
  isSubtractiveAllowed: true,
  sampleFields: (randomSource) => ({
    moves: sampleMoves(randomSource),
    lens: sampleLens(randomSource),
    camera: {zoom: randomSource.sampleNumber(0.9, 1.1), rotation: 90},
  }),
};

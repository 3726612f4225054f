import {buildBend, buildMove} from './builders';

/**
 * A copy of the image at each corner of a regular polygon, around a bent copy at its center.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Crystal', 'Citadel', 'Snowflake', 'Shield', 'Jewel', 'Lattice'],
  sampleFields({sampleInteger, pickRandomItem, sampleNumber}) {
    const sides = sampleInteger(3, 8);
    const corner = buildMove({
      scale:
        (sampleNumber(0.85, 1.1) * Math.sin(Math.PI / sides)) /
        (1 + Math.sin(Math.PI / sides)),
      angle: pickRandomItem([0, Math.PI]),
      x: 1,
      weight: 2,
      colorIndex: 1,
      colorSpeed: 0.45,
    });
    const center = buildMove({
      angle: pickRandomItem([0, Math.PI / sides]),
      weight: 1.3,
      colorSpeed: 0.6,
      bends: [
        pickRandomItem([
          buildBend('ngon', sampleNumber(0.3, 0.6), {
            sides,
            power: sampleNumber(0.5, 1.5),
            corners: sampleNumber(-1, 2),
          }),
          buildBend('scry', sampleNumber(0.6, 1.2)),
          buildBend('bubble', sampleNumber(0.6, 1)),
          buildBend('escher', sampleNumber(0.5, 0.7)),
          buildBend('loonie', sampleNumber(0.5, 0.7)),
        ]),
      ],
    });
    return {moves: [corner, center], symmetry: sides, camera: {rotation: -90}};
  },
};

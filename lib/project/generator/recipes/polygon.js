import {buildBend, buildMove} from './builders';

/**
 * A copy of the picture at each corner of a regular polygon, around a bent copy at its center.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Crystal', 'Citadel', 'Snowflake', 'Shield', 'Jewel', 'Lattice'],
  drawFields({drawInteger, drawItem, drawNumber}) {
    const sides = drawInteger(3, 8);
    const corner = buildMove({
      scale:
        (drawNumber(0.85, 1.1) * Math.sin(Math.PI / sides)) /
        (1 + Math.sin(Math.PI / sides)),
      angle: drawItem([0, Math.PI]),
      x: 1,
      weight: 2,
      colorIndex: 1,
      colorSpeed: 0.45,
    });
    const center = buildMove({
      angle: drawItem([0, Math.PI / sides]),
      weight: 1.3,
      colorSpeed: 0.6,
      bends: [
        drawItem([
          buildBend('ngon', drawNumber(0.3, 0.6), {
            sides,
            power: drawNumber(0.5, 1.5),
            corners: drawNumber(-1, 2),
          }),
          buildBend('scry', drawNumber(0.6, 1.2)),
          buildBend('bubble', drawNumber(0.6, 1)),
          buildBend('escher', drawNumber(0.5, 0.7)),
          buildBend('loonie', drawNumber(0.5, 0.7)),
        ]),
      ],
    });
    return {moves: [corner, center], symmetry: sides, camera: {rotation: -90}};
  },
};

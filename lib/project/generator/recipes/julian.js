import {buildBend, buildMove} from './builders';

/**
 * An inverting julian Move that scatters copies of a ring and its central bead.
 * @type {import('.').Recipe}
 */
export default {
  nouns: [
    'Orrery',
    'Medallion',
    'Clockwork',
    'Astrolabe',
    'Reliquary',
    'Amulet',
  ],
  drawFields({drawAngle, drawInteger, drawItem, drawNumber}) {
    const ringRadius = drawNumber(0.3, 0.45);
    const scale = drawNumber(0.6, 1.1);
    const scatter = buildMove({
      scale,
      angle: drawAngle(),
      x: drawNumber(0.2, 0.5),
      weight: drawNumber(4, 6),
      colorSpeed: 0.25,
      bends: [
        buildBend('julian', 1, {power: drawItem([2, 2, 3, 3, 4, 5]), dist: -1}),
      ],
    });
    const ring = buildMove({
      colorIndex: 1,
      colorSpeed: 0.8,
      bends: [
        buildBend(drawItem(['julian', 'juliascope']), ringRadius, {
          power: 2 * drawInteger(3, 6),
          dist: -1,
        }),
      ],
    });
    const bead = buildMove({
      weight: 0.35,
      colorIndex: 0.7,
      colorSpeed: 0.9,
      bends: [buildBend('blur', ringRadius * drawNumber(0.3, 0.5))],
    });
    return {
      moves: [scatter, ring, bead],
      camera: {zoom: drawNumber(0.55, 0.68), rotation: 90},
    };
  },
};

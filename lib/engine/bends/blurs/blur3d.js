import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'blur3D',
  label: 'Spark blur',
  summary: 'Paints a glow with a hot core.',
  description:
    'Replaces the picture with a spark that is brightest at its very center. The other Moves scatter it like stars.',
  defaultAmount: 0.4,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true, createsDepth: true},
  applyBend(input, output, start, end, {amount, random}) {
    const {PI, sin} = Math;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      // A normally distributed distance in space, seen from above.
      const radius =
        amount *
        sin(PI * random()) *
        (random() + random() + random() + random() - 2);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};

import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'disc',
  label: 'Disc',
  summary: 'Trades rings for spokes.',
  description:
    'Turns rings into spokes and spokes into rings, all inside one circle. A large frame winds the picture around many times, like the grooves of a record.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, atan2, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const radiusScale = amount / PI;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = PI * sqrt(x * x + y * y);
      const radius = radiusScale * atan2(x, y);
      // The angle is measured from the y axis.
      addPolarPoint(outputY, outputX, index, radius, angle);
    }
  },
};

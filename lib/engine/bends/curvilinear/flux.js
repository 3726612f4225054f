import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'flux',
  label: 'Flux',
  summary: 'Sweeps it to one side in field lines.',
  description:
    'Draws the picture out of one point and sweeps it to the right in widening arcs. Amount also sets how much of the picture lies between the two poles.',
  defaultAmount: 0.3,
  parameters: [
    {name: 'spread', label: 'Spread', min: -2, max: 2, defaultValue: 0},
  ],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount, params}) {
    const {atan2, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const gain = amount * (2 + params.spread);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const leftX = x + amount;
      const rightX = x - amount;
      const radius =
        gain * sqrt(sqrt((leftX * leftX + y * y) / (rightX * rightX + y * y)));
      const angle = (atan2(y, rightX) - atan2(y, leftX)) / 2;
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};

/** @type {import('..').BendDefinition} */
export default {
  type: 'glynnia',
  label: 'Glynnia',
  summary: 'Grows branches around a circle.',
  description:
    'Makes two copies of the picture, one inside a circle and one outside it. With a turning Move beside it, they branch like trees and coral.',
  defaultAmount: 1,
  parameters: [],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, random}) {
    const {SQRT1_2, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const scale = amount * SQRT1_2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      // The principal square root of z, mirrored or else inverted in the unit circle.
      const root = sqrt(radius + x);
      const isInverted = random() < 0.5;
      const rootX = radius > 1 ? scale * root : -scale * root;
      const rootY = (scale * y) / root;
      outputX[index] += isInverted ? rootX / radius : rootX;
      outputY[index] += isInverted ? rootY / radius : -rootY;
    }
  },
};

/** @type {import('..').BendDefinition} */
export default {
  type: 'swirl',
  label: 'Swirl',
  summary: 'Twists it like a whirlpool.',
  description:
    'Turns each part of the picture around the center, more the farther out it is. Make the frame larger for a tighter twist.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radiusSquared = x * x + y * y;
      const sine = sin(radiusSquared);
      const cosine = cos(radiusSquared);
      outputX[index] += amount * (x * sine - y * cosine);
      outputY[index] += amount * (x * cosine + y * sine);
    }
  },
};

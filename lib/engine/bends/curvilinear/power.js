/** @type {import('..').BendDefinition} */
export default {
  type: 'power',
  label: 'Power',
  summary: 'Swells one side into a bulb.',
  description:
    'Turns one half of the picture inside out and leaves the other half its size. The two halves meet in a round bulb with sweeping tails.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const scale = amount * radius ** (x / radius - 1);
      outputX[index] += scale * y;
      outputY[index] += scale * x;
    }
  },
};

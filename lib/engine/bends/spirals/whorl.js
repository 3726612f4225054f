/** @type {import('..').BendDefinition} */
export default {
  type: 'whorl',
  label: 'Whorl',
  summary: 'Spins it around a ring.',
  description:
    'Twists the picture harder and harder as it nears a circle, until it smears into a bright ring. The inside and the outside each have their own twist.',
  defaultAmount: 1,
  parameters: [
    {name: 'inside', label: 'Inner twist', min: -2, max: 2, defaultValue: 0.2},
    {name: 'outside', label: 'Outer twist', min: -2, max: 2, defaultValue: 0.2},
  ],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount, params}) {
    const {cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {inside, outside} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const angle = (radius < amount ? inside : outside) / (amount - radius);
      const sine = sin(angle);
      const cosine = cos(angle);
      outputX[index] += amount * (x * cosine - y * sine);
      outputY[index] += amount * (x * sine + y * cosine);
    }
  },
};

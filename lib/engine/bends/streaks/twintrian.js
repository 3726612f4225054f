/** Replaces the logarithm of 0. The value is flam3's. */
const SINGULAR_LENGTH = -30;

/** @type {import('..').BendDefinition} */
export default {
  type: 'twintrian',
  label: 'Twin trails',
  summary: 'Brushes it into two comet tails.',
  description:
    'Smears the picture into two curved plumes that stream away from the center in opposite directions.',
  defaultAmount: 0.6,
  parameters: [],
  isNonlinearInAmount: true,
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {PI, cos, log10, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = amount * random() * sqrt(x * x + y * y);
      const sine = sin(angle);
      const length =
        sine === 0 ? SINGULAR_LENGTH : log10(sine * sine) + cos(angle);
      outputX[index] += amount * x * length;
      outputY[index] += amount * x * (length - PI * sine);
    }
  },
};

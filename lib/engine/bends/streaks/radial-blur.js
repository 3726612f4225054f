/** @type {import('..').BendDefinition} */
export default {
  type: 'radial_blur',
  label: 'Radial blur',
  summary: 'Adds streaks of motion.',
  description:
    'Smears the picture as if the camera moved. At a Spin of 0 the streaks run outward, and at 1 they run in circles. Use it beside another bend, such as Linear.',
  defaultAmount: 0.3,
  parameters: [
    {name: 'angle', label: 'Spin', min: -1, max: 1, defaultValue: 0.5},
  ],
  isNonlinearInAmount: true,
  isStochastic: true,
  isOffset: true,
  needsLinearBase: true,
  flame: {isApproximate: ({phase}) => phase !== 'sum'},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {PI, cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const spin = sin((params.angle * PI) / 2);
    const zoom = cos((params.angle * PI) / 2);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      // The sum of four uniform values approximates a normal distribution.
      const deviation =
        amount * (random() + random() + random() + random() - 2);
      const angle = spin * deviation;
      const tangentialScale = sin(angle);
      const radialScale = cos(angle) + zoom * deviation - 1;
      outputX[index] += x * radialScale - y * tangentialScale;
      outputY[index] += y * radialScale + x * tangentialScale;
    }
  },
};

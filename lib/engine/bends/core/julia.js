/** @type {import('..').BendDefinition} */
export default {
  type: 'julia',
  label: 'Julia',
  summary: 'Makes two curling copies.',
  description:
    'Squeezes the picture into half a turn and puts a second copy opposite. Move the frame off center to grow branching, lacy coastlines.',
  defaultAmount: 1,
  parameters: [],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const rootScale = amount / sqrt(2);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const scale = random() < 0.5 ? rootScale : -rootScale;
      // Half-angle identities for θ = atan2(x, y), whose cosine is y / radius.
      outputX[index] += scale * sqrt(radius + y);
      outputY[index] += (x < 0 ? -scale : scale) * sqrt(radius - y);
    }
  },
};

/** @type {import('..').BendDefinition} */
export default {
  type: 'arch',
  label: 'Arch',
  summary: 'Draws a sweep of fine thread.',
  description:
    'Replaces the picture with two thin arcs that the other Moves repeat as threads. Amount sets its size and how much is drawn: at 2 there are four arcs.',
  defaultAmount: 1,
  parameters: [],
  isNonlinearInAmount: true,
  isStochastic: true,
  isOffset: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {PI, sin, tan} = Math;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = PI * amount * random();
      const x = amount * sin(angle);
      outputX[index] += x;
      outputY[index] += x * tan(angle);
    }
  },
};

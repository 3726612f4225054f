/** @type {import('..').BendDefinition} */
export default {
  type: 'bubble',
  label: 'Bubble',
  summary: 'Wraps it around a glass ball.',
  description:
    'Wraps the whole picture around a ball with a bright rim. The other Moves then copy the ball as bubbles and beads.',
  defaultAmount: 1,
  parameters: [],
  flame: {aliases: [{name: 'bubble_wf'}], createsDepth: true},
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = amount / (0.25 * (x * x + y * y) + 1);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};

import bent2 from './bent2';

/** @type {import('..').BendDefinition} */
export default {
  type: 'bent',
  label: 'Bent',
  summary: 'Creases it through the center.',
  description:
    'Stretches the left half of the picture to twice its width and squashes the top half to half its height, as if the paper were creased.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const params = {x: 2, y: 0.5};
    bent2.applyBend(input, output, start, end, {amount, params});
  },
};

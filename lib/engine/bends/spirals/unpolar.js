import {TAU} from '../../../math/scalar';
import {swapAxes} from '../swap-axes';
import exp from './exp';

/** @type {import('..').BendDefinition} */
export default {
  type: 'unpolar',
  label: 'Unpolar',
  summary: 'Rolls a column into a small rosette.',
  description:
    'Does the opposite of Polar 2: level bands roll up into rings. The result is small, so it works best with a large frame.',
  defaultAmount: 2,
  parameters: [],
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount}) {
    exp.applyBend(swapAxes(input), swapAxes(output), start, end, {
      amount: amount / TAU,
    });
  },
};

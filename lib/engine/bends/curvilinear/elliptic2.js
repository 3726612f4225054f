import {createEllipticFormula} from '../elliptic-formula';

/** @type {import('..').BendDefinition} */
export default {
  type: 'elliptic2',
  label: 'Elliptic mirror',
  summary: 'Draws arches with their reflection.',
  description:
    'Bends the picture into arches as Elliptic does, and mirrors them from top to bottom like a bridge over still water.',
  defaultAmount: 1,
  parameters: [],
  isStochastic: true,
  flame: {name: 'elliptic', fixedParams: {mode: 1}, isPlugin: true},
  applyBend: createEllipticFormula({isSignRandom: true}),
};

import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'oscilloscope',
  label: 'Oscilloscope',
  summary: 'Flips a wavy band.',
  description:
    'Cuts a band with wavy edges across the middle of the picture and turns it upside down. Fade calms the waves toward the sides.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'separation',
      label: 'Band height',
      min: 0,
      max: 2,
      defaultValue: 0.3,
      flameDefault: 1,
    },
    {
      name: 'frequency',
      label: 'Ripples',
      min: 0,
      max: 8,
      defaultValue: 2,
      flameDefault: Math.PI,
    },
    {
      name: 'amplitude',
      label: 'Sway',
      min: 0,
      max: 2,
      defaultValue: 0.3,
      flameDefault: 1,
    },
    {name: 'damping', label: 'Fade', min: 0, max: 4, defaultValue: 0},
  ],
  flame: {parameterPrefix: 'oscope_'},
  applyBend(input, output, start, end, {amount, params}) {
    const {abs, cos, exp} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {separation, amplitude, damping} = params;
    const frequency = TAU * params.frequency;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const halfHeight =
        separation + amplitude * exp(-damping * abs(x)) * cos(frequency * x);
      outputX[index] += amount * x;
      outputY[index] += abs(y) <= halfHeight ? -amount * y : amount * y;
    }
  },
};

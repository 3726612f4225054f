/** @type {import('..').BendDefinition} */
export default {
  type: 'spirograph',
  label: 'Spirograph',
  summary: 'Draws a looping rosette.',
  description:
    'Replaces the picture with the line of a pen on a wheel that rolls around a ring. The other Moves repeat it as filigree wire.',
  defaultAmount: 0.12,
  parameters: [
    {
      name: 'a',
      label: 'Ring',
      min: 0,
      max: 10,
      defaultValue: 5,
      flameDefault: 3,
    },
    {
      name: 'b',
      label: 'Wheel',
      min: -5,
      max: 5,
      defaultValue: -2,
      flameDefault: 2,
    },
    {name: 'c1', label: 'Pen x', min: -5, max: 5, defaultValue: 3},
    {name: 'c2', label: 'Pen y', min: -5, max: 5, defaultValue: 3},
    {name: 'd', label: 'Hollow', min: -5, max: 5, defaultValue: 0},
    {
      name: 'tmin',
      label: 'Start',
      min: -20,
      max: 20,
      defaultValue: 0,
      flameDefault: -1,
    },
    {
      name: 'tmax',
      label: 'End',
      min: -20,
      max: 20,
      defaultValue: 12.57,
      flameDefault: 1,
    },
    {
      name: 'ymin',
      label: 'Stroke from',
      min: -1,
      max: 1,
      defaultValue: -0.05,
      flameDefault: -1,
    },
    {
      name: 'ymax',
      label: 'Stroke to',
      min: -1,
      max: 1,
      defaultValue: 0.05,
      flameDefault: 1,
    },
  ],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {cos, sin} = Math;
    const {x: outputX, y: outputY} = output;
    const {a, b, d, c1: penX, c2: penY, tmin, tmax, ymin, ymax} = params;
    const radius = a + b + d;
    const frequency = (a + b) / b;
    for (let index = start; index < end; index++) {
      const angle = tmin + (tmax - tmin) * random();
      const offset = ymin + (ymax - ymin) * random();
      outputX[index] +=
        amount * (radius * cos(angle) - penX * cos(frequency * angle) + offset);
      outputY[index] +=
        amount * (radius * sin(angle) - penY * sin(frequency * angle) + offset);
    }
  },
};

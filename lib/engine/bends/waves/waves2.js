/** @type {import('..').BendDefinition} */
export default {
  type: 'waves2',
  label: 'Waves 2',
  summary: 'Adds ripples that you can tune.',
  description:
    'Makes straight lines wavy. Sway sets how far the picture swings in each direction, and Ripples how close together the waves are.',
  defaultAmount: 1,
  parameters: [
    {name: 'scalex', label: 'Sway x', min: -1, max: 1, defaultValue: 0.12},
    {name: 'scaley', label: 'Sway y', min: -1, max: 1, defaultValue: 0.12},
    {name: 'freqx', label: 'Ripples x', min: 0, max: 20, defaultValue: 5},
    {name: 'freqy', label: 'Ripples y', min: 0, max: 20, defaultValue: 5},
  ],
  flame: {
    aliases: [
      {
        name: 'waves2_3D',
        params: {
          scalex: 'scale',
          scaley: 'scale',
          freqx: 'freq',
          freqy: 'freq',
        },
        createsDepth: true,
      },
    ],
    ignoredParams: ['freqz', 'scalez'],
  },
  applyBend(input, output, start, end, {amount, params}) {
    const {sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {scalex: amplitudeX, freqx: frequencyX} = params;
    const {scaley: amplitudeY, freqy: frequencyY} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x + amplitudeX * sin(y * frequencyX));
      outputY[index] += amount * (y + amplitudeY * sin(x * frequencyY));
    }
  },
};

/** @type {import('..').BendDefinition} */
export default {
  type: 'perspective',
  label: 'Perspective',
  summary: 'Tilts it into the distance.',
  description:
    'Leans the picture back like a floor that runs to the horizon. A short Distance makes the effect dramatic.',
  defaultAmount: 1,
  parameters: [
    {name: 'angle', label: 'Tilt', min: -1, max: 1, defaultValue: 0.5},
    {name: 'dist', label: 'Distance', min: 0.5, max: 10, defaultValue: 2},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {angle, dist} = params;
    const tiltSine = sin((angle * PI) / 2);
    const tiltCosine = cos((angle * PI) / 2);
    const focalLength = amount * dist;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = focalLength / (dist - y * tiltSine);
      outputX[index] += scale * x;
      outputY[index] += scale * y * tiltCosine;
    }
  },
};

import {clampToRange, TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'disc2',
  label: 'Disc 2',
  summary: 'Winds it into a leaning cone.',
  description:
    'Winds the picture into nested rings. Turns sets how often it goes around, and Lean slides the rings sideways into a cone.',
  defaultAmount: 1,
  parameters: [
    {name: 'rot', label: 'Turns', min: -4, max: 4, defaultValue: 1},
    {name: 'twist', label: 'Lean', min: -3.14, max: 3.14, defaultValue: 0.5},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, atan2, cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {rot, twist} = params;
    const frequency = PI * rot;
    const radiusScale = amount / PI;
    // The part of twist beyond one full turn scales the offset.
    const offsetScale = 1 + twist - clampToRange(twist, {min: -TAU, max: TAU});
    const offsetX = offsetScale * (cos(twist) - 1);
    const offsetY = offsetScale * sin(twist);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = frequency * (x + y);
      const radius = radiusScale * atan2(x, y);
      outputX[index] += radius * (sin(angle) + offsetX);
      outputY[index] += radius * (cos(angle) + offsetY);
    }
  },
};

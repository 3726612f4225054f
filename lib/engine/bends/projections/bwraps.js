/** @type {import('..').BendDefinition} */
export default {
  type: 'bwraps',
  label: 'Bubble wrap',
  summary: 'Shows it through rows of bubbles.',
  description:
    'Lays a sheet of glass bubbles over the picture. Bulge sets how much each one magnifies, and the Twists spin its middle and its rim.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'cellsize',
      label: 'Bubble size',
      min: 0,
      max: 2,
      defaultValue: 0.5,
      flameDefault: 1,
    },
    {name: 'space', label: 'Gap', min: 0, max: 2, defaultValue: 0.2},
    {
      name: 'gain',
      label: 'Bulge',
      min: 0,
      max: 5,
      defaultValue: 2.8,
      flameDefault: 1,
    },
    {
      name: 'inner_twist',
      label: 'Inner twist',
      min: -3.14,
      max: 3.14,
      defaultValue: 0,
    },
    {
      name: 'outer_twist',
      label: 'Outer twist',
      min: -3.14,
      max: 3.14,
      defaultValue: 0,
    },
  ],
  flame: {isPlugin: true, aliases: [{name: 'bwraps2'}, {name: 'bwraps7'}]},
  applyBend(input, output, start, end, {amount, params}) {
    const {cos, floor, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {cellsize: cellSize, space} = params;
    const {inner_twist: innerTwist, outer_twist: outerTwist} = params;
    const bubbleRadius = cellSize / (2 + 2 * space * space);
    const gain = params.gain * params.gain + 1e-6;
    // The bubble formula r / (r² / 4 + 1) peaks at r = 2. `magnification` maps its maximum to the rim.
    const rimRadius = gain * bubbleRadius;
    const curvature = (rimRadius * rimRadius) / 4;
    const magnification = rimRadius > 2 ? rimRadius : curvature + 1;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const centerX = (floor(x / cellSize) + 0.5) * cellSize;
      const centerY = (floor(y / cellSize) + 0.5) * cellSize;
      const offsetX = x - centerX;
      const offsetY = y - centerY;
      const areaFraction =
        (offsetX * offsetX + offsetY * offsetY) / (bubbleRadius * bubbleRadius);
      if (areaFraction <= 1) {
        const scale = magnification / (curvature * areaFraction + 1);
        const angle =
          innerTwist + (outerTwist - innerTwist) * scale * scale * areaFraction;
        const sine = scale * sin(angle);
        const cosine = scale * cos(angle);
        outputX[index] +=
          amount * (centerX + cosine * offsetX + sine * offsetY);
        outputY[index] +=
          amount * (centerY + cosine * offsetY - sine * offsetX);
      } else {
        outputX[index] += amount * x;
        outputY[index] += amount * y;
      }
    }
  },
};

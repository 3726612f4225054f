/** Approximately cosh(π), the largest radius of the unscaled result. The value is flam3's. */
const NOMINAL_RADIUS = 11.57034632;

/** @type {import('..').BendDefinition} */
export default {
  type: 'edisc',
  label: 'Elliptic disc',
  summary: 'Folds it into a scalloped shell.',
  description:
    'Bends the picture into nested arcs inside a circle, like the ribs of a scallop shell. A larger frame fills more of the circle.',
  defaultAmount: 1.8,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {acos, cos, exp, log, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const scale = amount / NOMINAL_RADIUS;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const ySquared = y * y;
      const semiMajorAxis =
        (sqrt((x + 1) * (x + 1) + ySquared) +
          sqrt((x - 1) * (x - 1) + ySquared)) /
        2;
      const angle = log(semiMajorAxis + sqrt(semiMajorAxis - 1));
      const growth = exp(acos(x / semiMajorAxis)) / 2;
      const decay = 0.25 / growth;
      outputX[index] += scale * (growth + decay) * cos(angle);
      outputY[index] +=
        (y > 0 ? scale : -scale) * (growth - decay) * sin(angle);
    }
  },
};

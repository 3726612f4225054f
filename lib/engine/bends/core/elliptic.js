/** @type {import('..').BendDefinition} */
export default {
  type: 'elliptic',
  label: 'Elliptic',
  summary: 'Draws arches and petals.',
  description:
    'Bends the picture around two points into a band of smooth arches. Add symmetry for petals, or pair it with Gap on another Move for rows of lace.',
  defaultAmount: 1,
  parameters: [],
  flame: {neutralParams: {mode: 2}},
  applyBend(input, output, start, end, {amount}) {
    const {PI, asin, log, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const scale = (2 * amount) / PI;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const ySquared = y * y;
      const semiMajorAxis =
        (sqrt((x + 1) * (x + 1) + ySquared) +
          sqrt((x - 1) * (x - 1) + ySquared)) /
        2;
      // Rounding can push the arguments of asin and sqrt out of their domains.
      let sine = x / semiMajorAxis;
      if (sine > 1) {
        sine = 1;
      } else if (sine < -1) {
        sine = -1;
      }
      const height =
        semiMajorAxis > 1 ? log(semiMajorAxis + sqrt(semiMajorAxis - 1)) : 0;
      outputX[index] += scale * asin(sine);
      outputY[index] += y > 0 ? scale * height : -scale * height;
    }
  },
};

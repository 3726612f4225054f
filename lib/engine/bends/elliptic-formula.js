/**
 * Creates the formula that maps a point to its elliptic coordinates around (−1, 0) and (1, 0).
 * @param {{isSignRandom: boolean}} options Otherwise the result's y has the sign of the input's.
 * @returns {import('.').BendDefinition['applyBend']}
 */
export function createEllipticFormula({isSignRandom}) {
  return (input, output, start, end, {amount, random}) => {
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
      const isPositive = isSignRandom ? random() < 0.5 : y > 0;
      outputY[index] += isPositive ? scale * height : -scale * height;
    }
  };
}

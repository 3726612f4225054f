/** @typedef {'sine' | 'cosine' | 'one'} Term */

/**
 * Creates the formula of a trigonometric function of z = x + iy.
 * @param {Term} dividend
 * @param {Term} divisor
 * @param {object} [options]
 * @param {boolean} [options.isHyperbolic] Replaces sin z and cos z with sinh z and cosh z.
 * @param {boolean} [options.isConjugated] Negates the angle, which conjugates a hyperbolic function.
 * @returns {import('..').BendDefinition['applyBend']}
 */
export function createQuotientFormula(
  dividend,
  divisor,
  {isHyperbolic = false, isConjugated = false} = {},
) {
  return (input, output, start, end, {amount}) => {
    const {cos, exp, sin} = Math;
    const angles = isHyperbolic ? input.y : input.x;
    const exponents = isHyperbolic ? input.x : input.y;
    const {x: outputX, y: outputY} = output;
    const angleSign = isConjugated ? -1 : 1;
    for (let index = start; index < end; index++) {
      const sine = angleSign * sin(angles[index]);
      const cosine = cos(angles[index]);
      const growth = exp(exponents[index]) / 2;
      const sinh = growth - 0.25 / growth;
      const cosh = growth + 0.25 / growth;
      const sineX = isHyperbolic ? cosine * sinh : sine * cosh;
      const sineY = isHyperbolic ? sine * cosh : cosine * sinh;
      const cosineX = cosine * cosh;
      const cosineY = isHyperbolic ? sine * sinh : -sine * sinh;
      let x = amount;
      let y = 0;
      if (dividend !== 'one') {
        x = amount * (dividend === 'sine' ? sineX : cosineX);
        y = amount * (dividend === 'sine' ? sineY : cosineY);
      }
      if (divisor === 'one') {
        outputX[index] += x;
        outputY[index] += y;
      } else {
        const divisorX = divisor === 'sine' ? sineX : cosineX;
        const divisorY = divisor === 'sine' ? sineY : cosineY;
        const normSquared = divisorX * divisorX + divisorY * divisorY;
        outputX[index] += (x * divisorX + y * divisorY) / normSquared;
        outputY[index] += (y * divisorX - x * divisorY) / normSquared;
      }
    }
  };
}

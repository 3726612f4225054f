/** Added to a squared parameter that is used as a divisor. The value is flam3's, so imports match. */
export const EPSILON = 1e-10;

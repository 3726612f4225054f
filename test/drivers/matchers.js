/**
 * @param {Record<string, number>} expected
 * @returns {object} For `toEqual` or `toMatchObject`: each number, to within rounding error.
 */
export function matchApproximately(expected) {
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      expect.closeTo(value, 5),
    ]),
  );
}

import pLimit from 'p-limit';

/**
 * @template {Record<string, Function>} Methods
 * @param {Methods} methods
 * @returns {Methods} The same methods, whose calls run one at a time, in call order.
 */
export function serializeCalls(methods) {
  const runSerially = pLimit(1);
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => runSerially(method, ...args),
    ]),
  );
}

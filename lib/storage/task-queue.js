/**
 * Creates a queue that runs asynchronous calls one at a time, in call order.
 * @returns {<F extends Function>(task: F) => F} Wraps `task` so that its calls join the queue.
 *   A rejection reaches its caller and does not stop the queue.
 */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return (task) =>
    (...args) => {
      const result = tail.then(() => task(...args));
      tail = result.catch(() => {});
      return result;
    };
}

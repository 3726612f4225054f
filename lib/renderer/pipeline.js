/**
 * Produces `count` items in parallel and consumes them in order. At most `concurrency` items are
 * ahead of the consumer, so memory does not grow with `count`. A failure cancels `control`, and
 * is thrown once every producer has stopped.
 * @template T
 * @param {object} options
 * @param {number} options.count
 * @param {number} options.concurrency
 * @param {(index: number) => Promise<T>} options.produceItem
 * @param {(item: T, index: number) => Promise<void>} options.consumeItem
 * @param {import('./job-control').JobControl} [options.control]
 * @returns {Promise<void>}
 */
export async function runPipeline(options) {
  const {count, concurrency, produceItem, consumeItem, control} = options;
  const pendingItems = [];
  let nextIndex = 0;

  function startProducers() {
    while (pendingItems.length < concurrency && nextIndex < count) {
      const pendingItem = produceItem(nextIndex++);
      // A rejection must not count as unhandled before the consumer awaits this item.
      pendingItem.catch(() => {});
      pendingItems.push(pendingItem);
    }
  }

  try {
    startProducers();
    for (let index = 0; index < count; index++) {
      const item = await pendingItems.shift();
      startProducers();
      await control?.waitUntilRunnable();
      await consumeItem(item, index);
    }
  } catch (error) {
    control?.cancel();
    await Promise.allSettled(pendingItems);
    throw error;
  }
}

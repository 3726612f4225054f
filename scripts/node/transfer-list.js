/**
 * @param {object | null} message A request or a reply.
 * @returns {ArrayBuffer[]} The buffers of its sample records or histogram rows. Their sender never
 *   reads them again, so they are moved between threads instead of copied.
 */
export function getTransferList(message) {
  return [
    ...Object.values(message?.batch ?? {}).map((plot) => plot.records),
    message?.source?.sums?.values,
  ]
    .filter(Boolean)
    .map((array) => array.buffer);
}

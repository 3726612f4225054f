/**
 * @param {Uint8Array[]} chunks
 * @returns {Uint8Array} A new array that spans its whole buffer.
 */
export function concatenateBytes(chunks) {
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

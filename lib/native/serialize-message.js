import {
  createSerializable,
  removeSerializableMapping,
} from 'react-native-worklets';

/** Returns whether `value` is or holds a typed array. */
function removeBufferMappings(value) {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const hasBuffer =
    ArrayBuffer.isView(value) ||
    Object.values(value).filter(removeBufferMappings).length > 0;
  if (hasBuffer) {
    removeSerializableMapping(value);
  }
  return hasBuffer;
}

/**
 * Copies `message` into native memory, for another runtime to read.
 *
 * Worklets caches each copy in a WeakMap. Hermes does not count the copy's bytes, and frees a
 * WeakMap's values only in a full collection, so cached buffers would pile up. Without their cache
 * entries, the next young collection frees them.
 * @param {object | null} message
 * @returns {import('react-native-worklets').SerializableRef | null} `null` stays as it is, because
 *   worklets would deliver the reference to a primitive as an object.
 */
export function serializeMessage(message) {
  const serializable = message && createSerializable(message);
  removeBufferMappings(message);
  return serializable;
}

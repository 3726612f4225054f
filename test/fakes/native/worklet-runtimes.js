/** Mocks the worker runtimes of react-native-worklets on the current thread. */
import {setImmediate} from 'node:timers/promises';

import {transferMessage} from '../in-process-worker';

const {isWorkletFunction} = jest.requireActual('react-native-worklets');

const runtimes = [];
const valuesByReference = new WeakMap();

// Every Hermes runtime has this global.
globalThis.gc = jest.fn();

export const removeSerializableMapping = jest.fn();

/** The library delivers class instances and objects without a prototype as `undefined`. */
function assertSerializable(value) {
  if (
    typeof value !== 'object' ||
    value === null ||
    ArrayBuffer.isView(value)
  ) {
    return;
  }
  const typeName = Object.getPrototypeOf(value)?.constructor.name;
  if (!['Array', 'Object'].includes(typeName)) {
    throw new TypeError(
      `value must be a plain object or an array, got ${typeName}`,
    );
  }
  Object.values(value).forEach(assertSerializable);
}

function serializeValue(value) {
  assertSerializable(value);
  return valuesByReference.get(value) ?? transferMessage(value);
}

/** The library recognizes the reference to an object, but sends that to a primitive as an object. */
export function createSerializable(value) {
  const reference = {__serializableRef: true};
  if (typeof value === 'object' && value !== null) {
    valuesByReference.set(reference, serializeValue(value));
  }
  return reference;
}

export const createWorkletRuntime = jest.fn(({abortable = false}) => {
  const runtime = {runtimeId: runtimes.length, abortable, isAborted: false};
  runtimes.push(runtime);
  return runtime;
});

export function abortWorkletRuntime(runtimeId) {
  const runtime = runtimes[runtimeId];
  runtime.isAborted = runtime.abortable;
  return runtime.isAborted;
}

export async function runOnRuntimeAsync(runtime, worklet, ...args) {
  if (!isWorkletFunction(worklet)) {
    throw new TypeError(`${worklet.name} is not a worklet`);
  }
  const receivedArgs = args.map(serializeValue);
  await setImmediate();
  if (runtime.isAborted) {
    throw new Error('The runtime was aborted before the worklet finished');
  }
  try {
    return serializeValue(worklet(...receivedArgs));
  } catch ({name, message, stack}) {
    throw Object.assign(new Error(message), {name, stack});
  }
}

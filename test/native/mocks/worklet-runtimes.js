/** Mocks the worker runtimes of react-native-worklets on the current thread. */
import {setImmediate} from 'node:timers/promises';

import {transferMessage} from '../../in-process-worker';

const {isWorkletFunction} = jest.requireActual('react-native-worklets');

const runtimes = [];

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
  const receivedArgs = transferMessage(args);
  await setImmediate();
  if (runtime.isAborted) {
    // A dropped job never settles.
    return new Promise(() => {});
  }
  try {
    return transferMessage(worklet(...receivedArgs));
  } catch ({name, message, stack}) {
    throw Object.assign(new Error(message), {name, stack});
  }
}

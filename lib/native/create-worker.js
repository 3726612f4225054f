import {
  abortWorkletRuntime,
  createWorkletRuntime,
  runOnRuntimeAsync,
} from 'react-native-worklets';

import {handleRequest} from '../workers/handle-request';
import {serializeMessage} from './serialize-message';

/**
 * `importForwarding` in babel.config.js makes each runtime require its own instance of
 * `handleRequest` and its imports, so those modules need no `worklet` directive.
 */
function handleRequestOnRuntime(request) {
  'worklet';

  const reply = serializeMessage(handleRequest(request));
  if (request.type === 'closeSession') {
    // Only a full collection frees the session's histogram, and an idle runtime starts none.
    globalThis.gc();
  }
  return reply;
}

/**
 * Starts a worklet runtime on its own thread. An object without buffers is serialized only once:
 * if it is mutated and sent again, it arrives with its first contents. An error that
 * `handleRequest` throws keeps only its `name`, `message` and `stack`.
 * @returns {import('../service-types').WorkerHandle}
 */
export function createWorker() {
  const runtime = createWorkletRuntime({
    name: 'renderer',
    abortable: true,
    enableNetworking: false,
  });
  return {
    sendRequest: (request) =>
      runOnRuntimeAsync(
        runtime,
        handleRequestOnRuntime,
        serializeMessage(request),
      ),
    terminate() {
      abortWorkletRuntime(runtime.runtimeId);
    },
  };
}

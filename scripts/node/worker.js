import {parentPort} from 'node:worker_threads';

import {handleRequest} from '../../lib/renderer/worker/handle-request';

parentPort.on('message', (request) => {
  parentPort.postMessage(handleRequest(request));
});

import {parentPort} from 'node:worker_threads';

import {handleRequest} from '../../lib/workers/handle-request';
import {freeRequestBuffers} from './garbage-collection';
import {getTransferList} from './transfer-list';

parentPort.on('message', (request) => {
  const reply = handleRequest(request);
  parentPort.postMessage(reply, getTransferList(reply));
  // The records of a batch were moved, so it leaves no buffer behind.
  if (!reply?.batch) {
    freeRequestBuffers();
  }
});

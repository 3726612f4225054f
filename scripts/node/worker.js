import {parentPort} from 'node:worker_threads';

import {handleRequest} from '../../lib/workers/handle-request';
import {limitBufferGarbage} from './garbage-collection';
import {getTransferList} from './transfer-list';

parentPort.on('message', (request) => {
  const reply = handleRequest(request);
  parentPort.postMessage(reply, getTransferList(reply));
  limitBufferGarbage(reply);
});

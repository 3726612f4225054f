import {handleRequest} from '../../lib/workers/handle-request';

globalThis.onmessage = ({data}) => globalThis.postMessage(handleRequest(data));

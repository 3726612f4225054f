import {handleRequest} from '../../lib/renderer/worker/handle-request';

globalThis.onmessage = ({data}) => globalThis.postMessage(handleRequest(data));

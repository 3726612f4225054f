/** @returns {import('../../lib/service-types').WorkerHandle} A Web Worker. */
export function createWebWorker() {
  const worker = new Worker(new URL('./worker.js', import.meta.url));
  const pendingRequests = [];
  worker.onmessage = ({data}) => pendingRequests.shift().resolve(data);
  worker.onerror = (event) => {
    event.preventDefault();
    pendingRequests.shift()?.reject(new Error(event.message));
  };
  return {
    sendRequest(request) {
      const pendingRequest = Promise.withResolvers();
      pendingRequests.push(pendingRequest);
      worker.postMessage(request);
      return pendingRequest.promise;
    },
    terminate: () => worker.terminate(),
  };
}

/** @returns {import('../../lib/service-types').WorkerHandle} A worker that rejects every request. */
export function createFailingWorker() {
  return {
    sendRequest: () => Promise.reject(new Error('The URL has worker=failing')),
    terminate() {},
  };
}

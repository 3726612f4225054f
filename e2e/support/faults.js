/**
 * Delays the calls of `window.services[serviceName][methodName]`, and resolves with a function that
 * resumes them.
 */
export async function suspendMethod(page, serviceName, methodName) {
  const resumeHandle = await page.evaluateHandle(
    (names) => {
      const service = window.services[names.serviceName];
      const method = service[names.methodName];
      const {promise, resolve} = Promise.withResolvers();
      service[names.methodName] = (...args) =>
        promise.then(() => method(...args));
      return resolve;
    },
    {serviceName, methodName},
  );
  return () => resumeHandle.evaluate((resumeCalls) => resumeCalls());
}

/** Makes `window.services[serviceName][methodName]` reject with the error code `code`. */
export function rejectMethod(page, serviceName, methodName, code) {
  return page.evaluate(
    (options) => {
      const error = new Error('Injected failure');
      error.code = options.code;
      window.services[options.serviceName][options.methodName] = () =>
        Promise.reject(error);
    },
    {serviceName, methodName, code},
  );
}

/** Sets the size of the preview's disk. With a `byteCount` of 0, every write fails. */
export function setDiskCapacity(page, byteCount) {
  return page.evaluate(
    (capacity) => window.services.fileSystem.setCapacity(capacity),
    byteCount,
  );
}

function dropWorkerRequests() {
  window.stalledWorkers = new Set();
  Worker.prototype.postMessage = function recordWorker() {
    window.stalledWorkers.add(this);
  };
}

/** Leaves every later worker request unanswered, until the page is loaded again. */
export function stallWorkers(page) {
  return page.evaluate(dropWorkerRequests);
}

/** Leaves every worker request of later page loads unanswered. */
export function stallWorkersOnLoad(page) {
  return page.addInitScript(dropWorkerRequests);
}

/** Fails every stalled and later worker request. */
export function failWorkers(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = function emitError() {
      this.dispatchEvent(new ErrorEvent('error', {message: 'Out of memory'}));
    };
    window.stalledWorkers?.forEach((worker) => worker.postMessage());
  });
}

/** Fails every later worker request of type `requestType`. */
export function failWorkerRequests(page, requestType) {
  return page.evaluate((type) => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function postOrEmitError(request) {
      if (request.type === type) {
        this.dispatchEvent(new ErrorEvent('error', {message: 'Out of memory'}));
      } else {
        postMessage.call(this, request);
      }
    };
  }, requestType);
}

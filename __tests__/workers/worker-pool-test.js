import {setImmediate} from 'node:timers/promises';

import {ERROR_CODES} from '../../lib/errors';
import {handleRequest} from '../../lib/workers/handle-request';
import {createWorkerPool} from '../../lib/workers/worker-pool';

/** Creates a pool whose workers answer only when the test settles their `calls`. */
function createManualPool(workerCount) {
  const workers = [];
  function createWorker() {
    const calls = [];
    const worker = {
      calls,
      terminate: jest.fn(),
      sendRequest: (request) =>
        new Promise((resolve, reject) => {
          calls.push({request, resolve, reject});
        }),
    };
    workers.push(worker);
    return worker;
  }
  return {pool: createWorkerPool(createWorker, workerCount), workers};
}

async function sendRequests(sender, requestCount, signal) {
  const replies = Array.from({length: requestCount}, () =>
    sender.sendRequest({type: 'test'}, signal),
  );
  const outcomes = Promise.allSettled(replies);
  await setImmediate();
  return {outcomes};
}

const countCalls = (workers) => workers.map((worker) => worker.calls.length);

describe('createWorkerPool', () => {
  it('keeps at most two requests in flight on each worker', async () => {
    const {pool, workers} = createManualPool(3);

    await sendRequests(pool, 10);

    expect(countCalls(workers)).toEqual([2, 2, 2]);
  });

  it('sends a waiting request when a reply arrives', async () => {
    const {pool, workers} = createManualPool(2);
    await sendRequests(pool, 10);

    workers[1].calls[0].resolve({});
    await setImmediate();

    expect(countCalls(workers)).toEqual([2, 3]);
  });

  it('sends the requests of a session to one worker', async () => {
    const {pool, workers} = createManualPool(3);

    await sendRequests(pool.openSession(), 2);

    expect(countCalls(workers)).toEqual([2]);
  });

  it('sends a request without a session to an idle worker that holds none', async () => {
    const {pool, workers} = createManualPool(2);
    await sendRequests(pool.openSession(), 1);
    workers[0].calls[0].resolve({});
    await setImmediate();

    await sendRequests(pool, 1);

    expect(countCalls(workers)).toEqual([1, 1]);
  });

  it('sends a waiting request of a session before earlier ones without a session', async () => {
    const {pool, workers} = createManualPool(1);
    await sendRequests(pool, 3);
    await sendRequests(pool.openSession(), 1);

    workers[0].calls[0].resolve({});
    await setImmediate();

    expect(workers[0].calls[2].request).toHaveProperty('sessionId');
  });

  it('holds the requests of a paused pool', async () => {
    const {pool, workers} = createManualPool(1);
    pool.pause();

    await sendRequests(pool, 1);

    expect(workers).toEqual([]);
  });

  it('holds the requests of a pool that is paused again at once', async () => {
    const {pool, workers} = createManualPool(1);
    pool.pause();
    await sendRequests(pool, 1);

    pool.resume();
    pool.pause();
    await setImmediate();

    expect(workers).toEqual([]);
  });

  it('sends the requests of a resumed pool', async () => {
    const {pool, workers} = createManualPool(1);
    pool.pause();
    await sendRequests(pool, 1);

    pool.resume();
    await setImmediate();

    expect(countCalls(workers)).toEqual([1]);
  });

  it('rejects the waiting and the late requests of a cancelled job', async () => {
    const {pool, workers} = createManualPool(1);
    const controller = new AbortController();
    const {outcomes} = await sendRequests(pool, 3, controller.signal);

    controller.abort();
    workers[0].calls.forEach((call) => call.resolve({}));

    expect((await outcomes).map(({reason}) => reason.code)).toEqual(
      Array(3).fill(ERROR_CODES.CANCELLED),
    );
  });

  it('rejects every request in flight on a failed worker', async () => {
    const {pool, workers} = createManualPool(1);
    const {outcomes} = await sendRequests(pool, 2);

    workers[0].calls[0].reject(new Error('Out of memory'));

    expect((await outcomes).map(({status}) => status)).toEqual([
      'rejected',
      'rejected',
    ]);
  });

  it('replaces a failed worker', async () => {
    const {pool, workers} = createManualPool(1);
    const {outcomes} = await sendRequests(pool, 1);
    workers[0].calls[0].reject(new Error('Out of memory'));
    await outcomes;

    await sendRequests(pool, 1);

    expect(countCalls(workers)).toEqual([1, 1]);
  });

  it("keeps the requests of a failed worker's session from its replacement", async () => {
    const {pool, workers} = createManualPool(1);
    const session = pool.openSession();
    await sendRequests(session, 3);

    workers[0].calls[0].reject(new Error('Out of memory'));
    await setImmediate();
    await sendRequests(session, 1);

    expect(countCalls(workers)).toEqual([2]);
  });

  it('starts no worker after it is terminated', async () => {
    const {pool, workers} = createManualPool(1);
    const session = pool.openSession();
    await sendRequests(session, 1);

    session.close();
    pool.terminate();
    await sendRequests(pool, 1);

    expect(workers).toHaveLength(1);
  });

  it('starts every worker ahead of the first request', () => {
    const {pool, workers} = createManualPool(3);

    pool.start();

    expect(countCalls(workers)).toEqual([1, 1, 1]);
  });

  it('answers requests after it is terminated and started again', async () => {
    const {pool, workers} = createManualPool(1);
    pool.terminate();
    pool.start();

    const reply = pool.sendRequest({type: 'test'});
    workers[0].calls.at(-1).resolve({value: 1});

    expect(await reply).toEqual({value: 1});
  });
});

describe('background requests', () => {
  it('go to idle workers, one to each', async () => {
    const {pool, workers} = createManualPool(3);

    await sendRequests(pool.background, 10);

    expect(countCalls(workers)).toEqual([1, 1, 1]);
  });

  it('run one at a time while every worker is busy', async () => {
    const {pool, workers} = createManualPool(3);
    await sendRequests(pool, 3);

    await sendRequests(pool.background, 10);

    expect(countCalls(workers)).toEqual([2, 1, 1]);
  });

  it('wait until every suspension has ended', async () => {
    const {pool, workers} = createManualPool(1);
    const resumeFunctions = [
      pool.suspendBackground(),
      pool.suspendBackground(),
    ];
    await sendRequests(pool.background.openSession(), 1);

    const callCounts = resumeFunctions.map((resumeBackground) => {
      resumeBackground();
      return countCalls(workers);
    });

    expect(callCounts).toEqual([[], [1]]);
  });
});

describe('an exclusive job', () => {
  async function startExclusiveJob() {
    const {pool, workers} = createManualPool(1);
    const job = pool.runExclusively((sender) =>
      sender.sendRequest({type: 'exclusive'}),
    );
    await sendRequests(pool, 1);
    const getTypes = () =>
      workers.flatMap(({calls}) => calls.map(({request}) => request.type));
    return {job, call: workers[0].calls[0], getTypes};
  }

  it('holds the requests of other jobs', async () => {
    const {getTypes} = await startExclusiveJob();

    expect(getTypes()).toEqual(['exclusive']);
  });

  it('starts once the requests in flight are answered', async () => {
    const {pool, workers} = createManualPool(1);
    const events = [];
    await sendRequests(pool, 1);
    const job = pool.runExclusively(async () => events.push('job'));
    await setImmediate();

    events.push('reply');
    workers[0].calls[0].resolve({});
    await job;

    expect(events).toEqual(['reply', 'job']);
  });

  it('releases the other requests although it fails', async () => {
    const {job, call, getTypes} = await startExclusiveJob();

    call.reject(new Error('Out of memory'));
    await Promise.allSettled([job]);

    expect(getTypes()).toEqual(['exclusive', 'test']);
  });
});

it('names an unknown request type', () => {
  expect(() => handleRequest({type: 'unknown'})).toThrow(
    'request.type must name a handler, got unknown',
  );
});

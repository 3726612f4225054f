import {createPauseController, waitForResult} from '../cancellation';

/** One request runs while the next waits in the worker, so that the worker is never idle. */
const MAX_REQUESTS_IN_FLIGHT = 2;

/**
 * Requests that go to one worker, in order, and can share state there. If that worker fails, the
 * state is lost and all further requests reject.
 * @typedef {object} WorkerSession
 * @property {(request: object) => Promise<object>} sendRequest Adds `sessionId` to the request.
 * @property {() => void} close Frees the state in the worker.
 */

/**
 * A request waits while the pool is paused, and rejects with the code `CANCELLED` once its `signal`
 * is aborted. A request must not be modified after it is sent.
 * @typedef {object} WorkerPool
 * @property {number} workerCount
 * @property {(request: object, signal?: AbortSignal) => Promise<object>} sendRequest Uses the
 *   least busy worker.
 * @property {(signal?: AbortSignal) => WorkerSession} openSession
 * @property {Pick<WorkerPool, 'workerCount' | 'sendRequest' | 'openSession'>} background Sends at
 *   low priority: to idle workers, or one request at a time while every worker is busy.
 * @property {() => () => void} suspendBackground Holds the requests of `background` until the
 *   function that it returns is called.
 * @property {<T>(runJob: (sender: WorkerPool['background']) => Promise<T>) => Promise<T>}
 *   runExclusively Holds every request but those of `sender` until `runJob` has settled. The job
 *   starts once the requests in flight are answered.
 * @property {() => void} pause Holds every request that no worker has received yet.
 * @property {() => void} resume
 * @property {(signal?: AbortSignal) => Promise<void>} waitUntilResumed
 * @property {() => void} start Starts every worker ahead of its first use, also after `terminate`.
 * @property {() => void} terminate Stops the workers, and rejects all requests until `start`.
 */

/**
 * One request, from its entry into the queue until its reply.
 * @typedef {object} Task
 * @property {object} request
 * @property {'background' | 'normal' | 'exclusive'} [priority] The pool's own requests have none, so
 *   no suspension holds them.
 * @property {AbortSignal} [signal]
 * @property {{slot: object, error?: Error | null}} [session] Its `slot` holds the only worker that
 *   can run the task. Once `error` is set, the task rejects with it.
 * @property {Promise<object>} reply The task's `resolve` and `reject` functions settle it.
 */

let nextSessionId = 0;

/** A worker with a session loses a tie, so that it stays free for that session's requests. */
const getTaskLoad = ({tasks, sessions}) =>
  tasks.size + (sessions.size > 0 ? 0.5 : 0);

/**
 * Creates a pool whose workers start on first use. A worker that fails is replaced.
 * @param {() => import('../service-types').WorkerHandle} createWorker
 * @param {number} workerCount
 * @returns {WorkerPool}
 */
export function createWorkerPool(createWorker, workerCount) {
  const slots = Array.from({length: workerCount}, () => ({
    worker: null,
    tasks: new Set(),
    sessions: new Set(),
  }));
  const pauseController = createPauseController();
  let suspensions = [];
  let queue = [];
  let terminationError = null;

  const findLeastLoadedSlot = (getLoad) =>
    slots.reduce((best, slot) => (getLoad(slot) < getLoad(best) ? slot : best));

  function resetSlot(slot, error) {
    slot.worker?.terminate();
    slot.worker = null;
    slot.tasks.forEach((task) => task.reject(error));
    slot.tasks.clear();
    slot.sessions.forEach((session) => {
      session.error = error;
    });
    slot.sessions.clear();
  }

  async function runTask(slot, task) {
    slot.tasks.add(task);
    try {
      slot.worker ??= createWorker();
      task.resolve(await slot.worker.sendRequest(task.request));
      slot.tasks.delete(task);
    } catch (error) {
      // A task of an already replaced worker must not reset its successor.
      if (slot.tasks.has(task)) {
        resetSlot(slot, error);
      }
    }
  }

  const getRunningTasks = () => slots.flatMap(({tasks}) => [...tasks]);

  const isBackgroundRunning = () =>
    getRunningTasks().some(({priority}) => priority === 'background');

  function canRunTask({tasks}, {priority}) {
    if (pauseController.isPaused() || tasks.size >= MAX_REQUESTS_IN_FLIGHT) {
      return false;
    }
    if (suspensions.some((priorities) => priorities.includes(priority))) {
      return false;
    }
    return (
      priority !== 'background' || tasks.size === 0 || !isBackgroundRunning()
    );
  }

  function dispatchTasks() {
    const waitingTasks = [];
    const liveTasks = queue.filter(({signal}) => !signal?.aborted);
    // A session's tasks go first, because the others can run on any worker.
    for (const task of [
      ...liveTasks.filter(({session}) => session),
      ...liveTasks.filter(({session}) => !session),
    ]) {
      const error = terminationError ?? task.session?.error;
      const slot = task.session?.slot ?? findLeastLoadedSlot(getTaskLoad);
      if (error) {
        task.reject(error);
      } else if (canRunTask(slot, task)) {
        runTask(slot, task).then(dispatchTasks);
      } else {
        waitingTasks.push(task);
      }
    }
    queue = waitingTasks;
  }

  function enqueueTask(task) {
    task.reply = new Promise((resolve, reject) => {
      queue.push(Object.assign(task, {resolve, reject}));
    });
    dispatchTasks();
    return waitForResult(task.reply, task.signal);
  }

  /** Ignores the reply. If the worker fails, the pool replaces it on the next request. */
  function notifyWorker(slot, request) {
    enqueueTask({request, session: {slot}}).catch(() => {});
  }

  function openSession(signal, priority) {
    const sessionId = nextSessionId++;
    const slot = findLeastLoadedSlot(({sessions}) => sessions.size);
    const session = {slot, error: null};
    slot.sessions.add(session);
    return {
      sendRequest: (request) =>
        enqueueTask({
          request: {...request, sessionId},
          signal,
          session,
          priority,
        }),
      close() {
        session.error ??= new Error(`sessionId ${sessionId} is closed`);
        if (slot.sessions.delete(session) && slot.worker) {
          notifyWorker(slot, {type: 'closeSession', sessionId});
        }
      },
    };
  }

  function suspendPriorities(...priorities) {
    suspensions.push(priorities);
    return () => {
      suspensions = suspensions.filter(
        (suspension) => suspension !== priorities,
      );
      dispatchTasks();
    };
  }

  const createSender = (priority) => ({
    workerCount,
    sendRequest: (request, signal) => enqueueTask({request, signal, priority}),
    openSession: (signal) => openSession(signal, priority),
  });

  return {
    ...createSender('normal'),
    background: createSender('background'),
    suspendBackground: () => suspendPriorities('background'),
    async runExclusively(runJob) {
      const resumePriorities = suspendPriorities('background', 'normal');
      try {
        await Promise.allSettled(getRunningTasks().map(({reply}) => reply));
        return await runJob(createSender('exclusive'));
      } finally {
        resumePriorities();
      }
    },
    pause: pauseController.pause,
    resume() {
      pauseController.resume();
      // A `pause` in the same task keeps the requests waiting.
      queueMicrotask(dispatchTasks);
    },
    waitUntilResumed: pauseController.waitUntilResumed,
    start() {
      terminationError = null;
      slots.forEach((slot) => notifyWorker(slot, {type: 'loadModules'}));
    },
    terminate() {
      terminationError = new Error('The worker pool was terminated');
      slots.forEach((slot) => resetSlot(slot, terminationError));
      dispatchTasks();
    },
  };
}

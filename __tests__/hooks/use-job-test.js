import {act, renderHook} from '@testing-library/react-native';

import {useJob} from '../../lib/hooks/use-job';

const renderJob = (initialProps) =>
  renderHook(({runJob, isEnabled}) => useJob(runJob, isEnabled), {
    initialProps,
  });

const createEndlessJob = () => jest.fn(() => new Promise(() => {}));

it('reports the result', async () => {
  const {result} = await renderJob({runJob: async () => 7});

  expect(result.current).toMatchObject({status: 'done', result: 7});
});

it('aborts the signal on unmount', async () => {
  const runJob = createEndlessJob();
  const {unmount} = await renderJob({runJob});

  await unmount();

  expect(runJob.mock.lastCall[0].aborted).toBe(true);
});

it('ignores the late result of a replaced job', async () => {
  let resolveFirstJob;
  const firstResult = new Promise((resolve) => {
    resolveFirstJob = resolve;
  });
  const {result, rerender} = await renderJob({runJob: () => firstResult});
  await rerender({runJob: async () => 'second'});

  await act(async () => resolveFirstJob('first'));

  expect(result.current.result).toBe('second');
});

it('restarts a job that was disabled before it settled', async () => {
  const runJob = createEndlessJob();
  const {rerender} = await renderJob({runJob});
  await rerender({runJob, isEnabled: false});

  await rerender({runJob, isEnabled: true});

  expect(runJob.mock.calls.map(([{aborted}]) => aborted)).toEqual([
    true,
    false,
  ]);
});

it('does not repeat a settled job when it is enabled again', async () => {
  const runJob = jest.fn(async () => 7);
  const {rerender} = await renderJob({runJob});
  await rerender({runJob, isEnabled: false});

  await rerender({runJob, isEnabled: true});

  expect(runJob).toHaveBeenCalledTimes(1);
});

it('runs a failed job again on retryJob', async () => {
  const runJob = jest
    .fn(async () => 7)
    .mockRejectedValueOnce(new Error('Out of memory'));
  const {result} = await renderJob({runJob});

  await act(async () => result.current.retryJob());

  expect(result.current.result).toBe(7);
});

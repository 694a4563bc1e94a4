import { expect, test, vi } from 'vitest';

import {
  buildError,
  createTestScope,
  deferNextCall,
  flushPromises,
} from '../../../../test/support/services/service-fixture';
import { createRetryingTask } from './retrying-task';

test('retries a transient failure', async () => {
  const operation = vi.fn().mockRejectedValueOnce(buildError('network_timeout'));

  createRetryingTask(operation, createTestScope())();
  await vi.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(2);
});

test('does not retry a permanent failure', async () => {
  const operation = vi.fn().mockRejectedValueOnce(buildError('invalid_request'));

  createRetryingTask(operation, createTestScope())();
  await vi.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});

test('does not retry after its scope is aborted', async () => {
  const scope = createTestScope();
  const operation = vi.fn().mockRejectedValueOnce(buildError('network_timeout'));
  createRetryingTask(operation, scope)();
  await flushPromises();

  scope.abort();
  await vi.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});

test('coalesces the requests made during a run into one further run', async () => {
  const operation = vi.fn();
  const finishFirstRun = deferNextCall(operation);
  const requestRun = createRetryingTask(operation, createTestScope());
  requestRun();

  requestRun();
  requestRun();
  finishFirstRun();
  await flushPromises();

  expect(operation).toHaveBeenCalledTimes(2);
});

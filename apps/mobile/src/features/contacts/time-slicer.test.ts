import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-clock';
import { createTimeSlicer } from './time-slicer';

/** Returns the visited items and the yields, in order. */
async function recordVisits(itemDurationMs) {
  const clock = createFakeClock(0);
  const events = [];
  const slicer = createTimeSlicer(clock, async () => events.push('yield'));
  await slicer.visitItems([1, 2, 3, 4, 5], (item) => {
    events.push(item);
    clock.advanceTime(itemDurationMs);
  });
  return events;
}

test('yields after each slice of 10 ms', async () => {
  expect(await recordVisits(5)).toEqual([1, 2, 'yield', 3, 4, 'yield', 5]);
});

test('does not yield within a slice', async () => {
  expect(await recordVisits(1)).toEqual([1, 2, 3, 4, 5]);
});

test('stops when a yield rejects', async () => {
  const clock = createFakeClock(0);
  const slicer = createTimeSlicer(clock, () => Promise.reject(new Error('Closed')));
  const visitItem = vi.fn(() => clock.advanceTime(10));

  await expect(slicer.visitItems([1, 2, 3], visitItem)).rejects.toThrow('Closed');

  expect(visitItem).toHaveBeenCalledOnce();
});

test('sorts as the built-in sort does', async () => {
  const slicer = createTimeSlicer(createFakeClock(0), vi.fn());
  const compareNumbers = (first, second) => first - second;
  const itemsArbitrary = fc.array(fc.nat(500), { maxLength: 3000, size: 'max' });
  const property = fc.asyncProperty(itemsArbitrary, async (items) => {
    expect(await slicer.sortItems(items, compareNumbers)).toEqual([...items].sort(compareNumbers));
  });

  await fc.assert(property, { seed: 1, numRuns: 20 });
});

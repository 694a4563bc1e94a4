import { expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';

import { createDialer } from './dialer';

test('opens the dialer with the number', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await createDialer().dialNumber('+12025550142');

  expect(openUrlSpy).toHaveBeenCalledWith('tel:+12025550142');
});

test('returns true when the dialer opens', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();

  const hasOpened = await createDialer().dialNumber('+12025550142');

  expect(hasOpened).toBe(true);
});

test('returns false when the dialer does not open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  const hasOpened = await createDialer().dialNumber('+12025550142');

  expect(hasOpened).toBe(false);
});

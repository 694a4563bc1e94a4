import { expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';

import { createDialer } from './dialer';

test('opens the dialer with the number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  const isOpened = await createDialer().dialNumber('+12025550142');

  expect(openUrl).toHaveBeenCalledWith('tel:+12025550142');
  expect(isOpened).toBe(true);
});

test('returns false when the dialer does not open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  const isOpened = await createDialer().dialNumber('+12025550142');

  expect(isOpened).toBe(false);
});

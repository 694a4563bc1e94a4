import type { AppHarness } from './app-harness';
import { closeApp, launchApp } from './rendering';
import { waitForResponse } from './screen-actions';

/**
 * Creates two mutual friends, each with a signed-in phone that has the other in its address book.
 * Maya's app has run once, so the server has her push token. Neither app is running.
 */
export async function createFriendPhones(harness: AppHarness) {
  const [helen, maya] = await harness.createMutualUsers('Helen Brooks', 'Maya Okafor');
  const helenPhone = await harness.createPhone({
    account: helen.account,
    contacts: [maya.contact],
  });
  const mayaPhone = await harness.createPhone({ account: maya.account, contacts: [helen.contact] });

  await launchApp(mayaPhone);
  await waitForResponse(mayaPhone, 'PUT /me/device-token');
  await closeApp();
  return { helen, maya, helenPhone, mayaPhone };
}

import { MS_PER_MINUTE } from '@awake-now/protocol';

import { addMutualLinks, signInUser, type ApiUser } from '../server/api-user';
import type { DevServerUrls } from '../server/control-protocol';
import { SEED_PEOPLE, type SeedPerson } from './seed-people';

const ELAPSED_SESSION_MINUTES = 12;

/**
 * Makes Helen and Maya mutual, and gives each four more mutual members and a one-way link. Ruth has
 * an active awake session. On a database that was seeded before, this restores that state.
 */
export async function seedCircle(urls: DevServerUrls): Promise<void> {
  const [helen, maya, ruth, bea, carmen, joanne, priya] = await Promise.all([
    resetUser(urls, SEED_PEOPLE.helen),
    resetUser(urls, SEED_PEOPLE.maya),
    resetUser(urls, SEED_PEOPLE.ruth),
    resetUser(urls, SEED_PEOPLE.bea),
    resetUser(urls, SEED_PEOPLE.carmen),
    resetUser(urls, SEED_PEOPLE.joanne),
    resetUser(urls, SEED_PEOPLE.priya),
    resetUser(urls, SEED_PEOPLE.anneMarie),
    resetUser(urls, SEED_PEOPLE.dee),
  ]);

  await addMutualLinks(helen, maya);
  for (const owner of [helen, maya]) {
    await Promise.all([ruth, bea, carmen, joanne].map((member) => addMutualLinks(owner, member)));
    await owner.api.addLink(priya.phoneHash);
    await owner.api.updateSettings({ defaultDurationMinutes: 60 });
  }

  const { serverTime } = await ruth.api.getCircle();
  const tappedAt = new Date(Date.parse(serverTime) - ELAPSED_SESSION_MINUTES * MS_PER_MINUTE);
  await ruth.api.startSession({
    id: crypto.randomUUID(),
    durationMinutes: 120,
    tappedAt: tappedAt.toISOString(),
  });
}

/** Signs `person` in, ends her awake session and removes her blocks. */
async function resetUser(urls: DevServerUrls, person: SeedPerson): Promise<ApiUser> {
  const user = await signInUser(urls, person.phoneNumber);
  const { ownSession } = await user.api.getCircle();
  if (ownSession) {
    await user.api.endSession(ownSession.id);
  }
  for (const { userId } of await user.api.listBlocks()) {
    await user.api.unblockUser(userId);
  }
  return user;
}

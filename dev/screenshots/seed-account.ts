import type { DeviceContact } from '@awake-now/mobile/src/platform/contacts-provider';
import { MS_PER_MINUTE, type Clock } from '@awake-now/protocol';

import { addMutualLinks, signInUser, type ApiUser } from '../server/api-user';
import type { DevServerUrls } from '../server/control-protocol';

/** A number stands for a mutual friend who has been up for that many minutes. */
export type FriendState = 'notOnApp' | 'onApp' | 'waiting' | 'mutual' | 'blocked' | number;

export interface SeedOptions {
  urls: DevServerUrls;
  clock: Clock;
  /** Returns a fictional number that no other flow uses. */
  allocatePhoneNumber: () => string;
}

export interface SeededAccount {
  user: ApiUser;
  contacts: DeviceContact[];
}

/** Creates an account, its friends and its address book through the API. */
export async function seedAccount(
  options: SeedOptions,
  friendStatesByName: Record<string, FriendState>,
): Promise<SeededAccount> {
  const user = await signInUser(options.urls, options.allocatePhoneNumber());
  const contacts: DeviceContact[] = [];
  for (const [name, state] of Object.entries(friendStatesByName)) {
    const phoneNumber = options.allocatePhoneNumber();
    contacts.push({ id: phoneNumber, name, phoneNumbers: [phoneNumber] });
    if (state !== 'notOnApp') {
      await applyFriendState(
        user,
        await signInUser(options.urls, phoneNumber),
        state,
        options.clock,
      );
    }
  }
  return { user, contacts };
}

async function applyFriendState(
  user: ApiUser,
  friend: ApiUser,
  state: FriendState,
  clock: Clock,
): Promise<void> {
  if (state === 'waiting') {
    await user.api.addLink(friend.phoneHash);
  } else if (state === 'blocked') {
    await user.api.blockUser(friend.account.userId);
  } else if (state !== 'onApp') {
    await addMutualLinks(user, friend);
  }
  if (typeof state === 'number') {
    await startSessionEarlier(friend, clock, state);
  }
}

export async function startSessionEarlier(
  user: ApiUser,
  clock: Clock,
  elapsedMinutes: number,
): Promise<void> {
  const tappedAt = new Date(clock.getTimeMs() - elapsedMinutes * MS_PER_MINUTE).toISOString();
  await user.api.startSession({ id: crypto.randomUUID(), durationMinutes: 60, tappedAt });
}

import type { DeviceContact } from '@awake-now/mobile/src/platform/contacts-provider';
import type { DurationMinutes } from '@awake-now/protocol';

import type { ApiUser } from '../../../dev/server/api-user';

const AREA_CODES = [202, 206, 212, 213, 305, 312, 404, 415, 512, 617];
/** Each area code reserves 555-0100 to 555-0199 for fiction. */
const NUMBER_COUNT_PER_AREA_CODE = 100;

export interface TestPerson {
  /** In E.164 format. */
  phoneNumber: string;
  /** Her entry in a friend's address book, with the number in national format. */
  contact: DeviceContact;
}

export type TestUser = TestPerson & ApiUser;

/** Each `index` from 0 to 999 gives a different phone number. */
export function buildPerson(name: string, index: number): TestPerson {
  const areaCode = AREA_CODES[Math.floor(index / NUMBER_COUNT_PER_AREA_CODE)];
  const lineNumber = `01${String(index % NUMBER_COUNT_PER_AREA_CODE).padStart(2, '0')}`;
  return {
    phoneNumber: `+1${areaCode}555${lineNumber}`,
    contact: { id: `contact-${index}`, name, phoneNumbers: [`(${areaCode}) 555-${lineNumber}`] },
  };
}

export function startSession(user: TestUser, durationMinutes: DurationMinutes = 30) {
  return user.api.startSession({ id: crypto.randomUUID(), durationMinutes });
}

export async function getOwnSession(user: TestUser) {
  const { ownSession } = await user.api.getCircle();
  return ownSession;
}

export async function listMemberIds(user: TestUser) {
  const { members } = await user.api.getCircle();
  return members.map(({ userId }) => userId);
}

import type { DeviceContact } from '@awake-now/mobile/src/platform/contacts-provider';

export interface SeedPerson {
  name: string;
  /** In E.164 format, from a range reserved for fiction. */
  phoneNumber: string;
  /** The same number as it appears in the other address books. */
  savedNumber: string;
}

/** Everyone but Alison has a seeded account. Her number is for signing in as a new user. */
export const SEED_PEOPLE = {
  helen: { name: 'Helen Brooks', phoneNumber: '+12025550101', savedNumber: '(202) 555-0101' },
  maya: { name: 'Maya Okafor', phoneNumber: '+12025550102', savedNumber: '202-555-0102' },
  ruth: { name: 'Ruth', phoneNumber: '+13125550103', savedNumber: '+1 312 555 0103' },
  bea: { name: 'Bea Lindqvist', phoneNumber: '+16125550104', savedNumber: '612.555.0104' },
  carmen: { name: 'Carmen Ruiz', phoneNumber: '+13055550105', savedNumber: '1 (305) 555-0105' },
  joanne: { name: 'Joanne', phoneNumber: '+12025550106', savedNumber: '2025550106' },
  priya: { name: 'Priya Nair', phoneNumber: '+14155550107', savedNumber: '(415) 555-0107' },
  anneMarie: { name: 'Anne-Marie Roy', phoneNumber: '+15145550108', savedNumber: '514 555-0108' },
  dee: { name: 'Dee Walker', phoneNumber: '+14045550109', savedNumber: '404-555-0109' },
  alison: { name: 'Alison Grant', phoneNumber: '+12025550110', savedNumber: '(202) 555-0110' },
} satisfies Record<string, SeedPerson>;

const OTHER_CONTACTS: DeviceContact[] = [
  { id: 'bjorn', name: 'Björn', phoneNumbers: ['+1 (206) 555-0111'] },
  { id: 'claire', name: 'Claire (book club)', phoneNumbers: ['202-555-0112', '703-555-0113'] },
  { id: 'elodie', name: 'Élodie Martin', phoneNumbers: ['+1 418 555 0114'] },
  { id: 'fran', name: 'Fran Adeyemi', phoneNumbers: ['+44 7700 900115'] },
  { id: 'grace', name: 'Grace Kim', phoneNumbers: ['(213) 555-0116'] },
  { id: 'grace-duplicate', name: 'Grace Kim', phoneNumbers: ['+12135550116'] },
  { id: 'dentist', name: 'Lakeside Dental', phoneNumbers: ['(202) 555-0117 ext. 4'] },
  { id: 'mom', name: 'Mom', phoneNumbers: ['(410) 555-0118'] },
  { id: 'nora', name: 'Nora (London)', phoneNumbers: ['07700 900119'] },
  { id: 'sam', name: 'Sam Whitfield', phoneNumbers: [] },
  { id: 'tom', name: 'Tom next door', phoneNumbers: ['202 555 0120'] },
];

/** Returns an address book with everyone except `owner`. */
export function buildAddressBook(owner: SeedPerson): DeviceContact[] {
  const seededContacts = Object.entries(SEED_PEOPLE)
    .filter(([, person]) => person !== owner)
    .map(([id, { name, savedNumber }]) => ({ id, name, phoneNumbers: [savedNumber] }));
  return [...seededContacts, ...OTHER_CONTACTS];
}

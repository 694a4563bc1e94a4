import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Contacts from 'expo-contacts';

import { createContactsProvider } from './contacts-provider';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  ContactsSortOrder: { None: 'none' },
  addContactsChangeListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const contactsModule = jest.mocked(Contacts);

function mockPermission(status: string, overrides = {}) {
  const response = { status, granted: status === 'granted', canAskAgain: true, ...overrides };
  contactsModule.getPermissionsAsync.mockResolvedValue(response as never);
  contactsModule.requestPermissionsAsync.mockResolvedValue(response as never);
}

function buildAddressBook(contactCount: number) {
  return Array.from({ length: contactCount }, (_, index) => ({ id: `id-${index}`, phones: [] }));
}

function mockAddressBook(addressBook: object[], onPageRead?: () => void) {
  contactsModule.Contact.getAllDetails.mockImplementation(async (_fields, options) => {
    const page = addressBook.slice(options?.offset).slice(0, options?.limit);
    onPageRead?.();
    return page as never;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
});

test.each([
  ['no answer yet', 'undetermined', 'undetermined', {}],
  ['full access', 'granted', 'granted', { accessPrivileges: 'all' }],
  ['access to selected contacts', 'limited', 'granted', { accessPrivileges: 'limited' }],
  ['a refusal that allows another prompt', 'undetermined', 'denied', {}],
  ['a final refusal', 'denied', 'denied', { canAskAgain: false }],
])('maps %s to %s', async (_description, expectedPermission, status, overrides) => {
  mockPermission(status, overrides);

  const permission = await createContactsProvider().getPermission();

  expect(permission).toBe(expectedPermission);
});

test.each([0, 1, 899, 900, 901, 1799, 5000])(
  'reads each of %i contacts once',
  async (contactCount) => {
    const addressBook = buildAddressBook(contactCount);
    mockAddressBook(addressBook);

    const contacts = await createContactsProvider().readContacts();

    expect(contacts.map(({ id }) => id)).toEqual(addressBook.map(({ id }) => id));
  },
);

test('rejects a read when a deletion shifts the pages', async () => {
  const addressBook = buildAddressBook(1000);
  mockAddressBook(addressBook, () => addressBook.shift());

  const pendingRead = createContactsProvider().readContacts();

  await expect(pendingRead).rejects.toThrow('The address book changed');
});

test('rejects a read when a later page fails', async () => {
  contactsModule.Contact.getAllDetails
    .mockResolvedValueOnce(buildAddressBook(900) as never)
    .mockRejectedValueOnce(new Error('Missing permission'));

  const pendingRead = createContactsProvider().readContacts();

  await expect(pendingRead).rejects.toThrow('Missing permission');
});

test.each([
  ['Maya Okafor', 'Maya Okafor'],
  ['', null],
  [null, null],
])('maps the saved name %p to %p', async (fullName, expectedName) => {
  mockAddressBook([{ id: 'id-0', fullName, phones: [] }]);

  const [contact] = await createContactsProvider().readContacts();

  expect(contact?.name).toBe(expectedName);
});

test('keeps only the phone entries that have a number', async () => {
  const phones = [{ number: '(202) 555-0142' }, { number: '' }, { number: null }, {}];
  mockAddressBook([{ id: 'id-0', phones }]);

  const [contact] = await createContactsProvider().readContacts();

  expect(contact?.phoneNumbers).toEqual(['(202) 555-0142']);
});

test('registers no observer without the permission', async () => {
  mockPermission('undetermined');
  const provider = createContactsProvider();

  provider.subscribeToChanges(jest.fn());
  await provider.getPermission();

  expect(contactsModule.addContactsChangeListener).not.toHaveBeenCalled();
});

test('reports a change once to a listener that subscribed before the grant', async () => {
  mockPermission('granted');
  const provider = createContactsProvider();
  const listener = jest.fn();
  provider.subscribeToChanges(listener);
  await provider.requestPermission();
  await provider.getPermission();

  contactsModule.addContactsChangeListener.mock.calls.forEach(([emitChange]) => emitChange());

  expect(listener).toHaveBeenCalledTimes(1);
});

import {
  addContactsChangeListener,
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { createStore } from 'zustand/vanilla';

import type { ContactsPermission, ContactsProvider, DeviceContact } from '../contacts-provider';
import { mapPermission } from './permission';

/** Android binds one SQL variable per contact of a page, and allows 999 before Android 12. */
const PAGE_SIZE = 900;

export function createContactsProvider(): ContactsProvider {
  const changeCountStore = createStore(() => 0);
  let isObserving = false;

  function handlePermissionResponse(response: ContactsPermissionResponse): ContactsPermission {
    // Android refuses an observer that is registered without the permission.
    if (response.granted && !isObserving) {
      addContactsChangeListener(() => changeCountStore.setState((changeCount) => changeCount + 1));
      isObserving = true;
    }
    return response.accessPrivileges === 'limited' ? 'limited' : mapPermission(response);
  }

  return {
    getPermission: () => getPermissionsAsync().then(handlePermissionResponse),
    requestPermission: () => requestPermissionsAsync().then(handlePermissionResponse),
    readContacts,
    presentAccessPicker: async () => {
      await Contact.presentAccessPicker();
    },
    subscribeToChanges: (listener) => changeCountStore.subscribe(() => listener()),
  };
}

/**
 * Each page is a separate query, so a contact deleted between two pages would shift the offsets and
 * hide another one. Consecutive pages overlap by one contact, which reveals such a shift.
 */
async function readContacts(): Promise<DeviceContact[]> {
  let page = await readPage(0);
  const contacts = [...page];
  while (page.length === PAGE_SIZE) {
    const offset = contacts.length - 1;
    page = await readPage(offset);
    if (page[0]?.id !== contacts[offset]?.id) {
      throw new Error(`The address book changed before the page at offset ${offset} was read`);
    }
    contacts.push(...page.slice(1));
  }
  return contacts;
}

async function readPage(offset: number): Promise<DeviceContact[]> {
  const page = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES], {
    limit: PAGE_SIZE,
    offset,
    sortOrder: ContactsSortOrder.None,
  });
  return page.map(({ id, fullName, phones }) => ({
    id,
    // iOS returns an empty string for a nameless contact.
    name: fullName?.trim() || null,
    phoneNumbers: phones.flatMap(({ number }) => number || []),
  }));
}

import type {
  ContactsPermission,
  ContactsProvider,
  DeviceContact,
} from '@awake-now/mobile/src/platform/contacts-provider';

import { createEventEmitter } from './event-emitter';

interface FakeContactsOptions {
  contacts?: DeviceContact[];
  permission?: ContactsPermission;
}

export interface FakeContactsProvider extends ContactsProvider {
  /** Replaces the accessible contacts and fires the change event. */
  setContacts: (contacts: DeviceContact[]) => void;
  /** Changes the permission as system settings do: no event fires. */
  setPermission: (permission: ContactsPermission) => void;
  /** Sets the answer to the system prompt, which is `granted` by default. */
  setPromptAnswer: (answer: ContactsPermission) => void;
  /** Makes `readContacts` reject with `error`. Null restores it. */
  setReadError: (error: Error | null) => void;
}

export function createFakeContactsProvider({
  contacts = [],
  permission = 'undetermined',
}: FakeContactsOptions = {}): FakeContactsProvider {
  const changeEvents = createEventEmitter<undefined>();
  let promptAnswer: ContactsPermission = 'granted';
  let readError: Error | null = null;

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      if (permission === 'undetermined') {
        permission = promptAnswer;
      }
      return Promise.resolve(permission);
    },
    readContacts: () => {
      if (permission === 'undetermined' || permission === 'denied') {
        return Promise.reject(new Error(`Cannot read contacts: permission is "${permission}"`));
      }
      return readError ? Promise.reject(readError) : Promise.resolve(contacts.map(copyContact));
    },
    presentAccessPicker: () => Promise.resolve(),
    subscribeToChanges: changeEvents.subscribe,
    setContacts: (nextContacts) => {
      contacts = nextContacts;
      changeEvents.emitEvent(undefined);
    },
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
    setReadError: (error) => {
      readError = error;
    },
  };
}

/** A native read returns new objects each time. */
function copyContact(contact: DeviceContact): DeviceContact {
  return { ...contact, phoneNumbers: [...contact.phoneNumbers] };
}

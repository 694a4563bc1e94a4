import type {
  ContactsPermission,
  ContactsProvider,
  DeviceContact,
} from '../../apps/mobile/src/platform/contacts-provider';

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
  const listeners = new Set<() => void>();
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
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setContacts: (nextContacts) => {
      contacts = nextContacts;
      listeners.forEach((listener) => listener());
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

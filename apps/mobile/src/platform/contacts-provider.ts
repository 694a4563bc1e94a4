import type { Unsubscribe } from './subscription';

/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface DeviceContact {
  id: string;
  name: string | null;
  /** As the user saved them: free text, often without a country code. */
  phoneNumbers: string[];
}

/** Read-only access to the address book. */
export interface ContactsProvider {
  getPermission: () => Promise<ContactsPermission>;
  requestPermission: () => Promise<ContactsPermission>;
  /** Returns every accessible contact, or rejects. It never returns a partial read. */
  readContacts: () => Promise<DeviceContact[]>;
  /** Under limited access, lets the user share more contacts with the app. */
  presentAccessPicker: () => Promise<void>;
  /** The system may call `listener` late, twice or not at all. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}

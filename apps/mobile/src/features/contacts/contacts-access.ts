import type { ContactsPermission } from '../../platform/contacts-provider';

export function hasContactsAccess(permission: ContactsPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}

import { useStore } from 'zustand';

import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import { createRequiredContext } from '../../state/required-context';
import type { ContactDirectory, ContactsState } from './contact-directory';

export const [ContactsContext, useContactDirectory] =
  createRequiredContext<ContactDirectory>('Contacts');

export function useContacts<Value>(selectValue: (state: ContactsState) => Value): Value {
  return useStore(useContactDirectory().store, selectValue);
}

/** Returns a function that shows the system prompt if it can, and system settings otherwise. */
export function useAllowContacts(): () => void {
  const { systemUi } = useDependencies();
  const { requestPermission } = useContactDirectory();
  const { recordError } = useErrorLog();
  const permission = useContacts((state) => state.permission);
  return () => {
    const request =
      permission === 'undetermined' ? requestPermission() : systemUi.openAppSettings();
    request.catch(recordError);
  };
}

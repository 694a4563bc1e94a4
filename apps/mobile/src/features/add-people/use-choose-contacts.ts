import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import { useContactDirectory } from '../contacts/contacts-context';

/** Returns a function that lets the user widen limited contacts access. */
export function useChooseContacts(): () => void {
  const { contactsProvider } = useDependencies();
  const { syncContacts } = useContactDirectory();
  const { recordError } = useErrorLog();
  return () => {
    contactsProvider.presentAccessPicker().then(syncContacts).catch(recordError);
  };
}

import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import type { Person } from '../contacts/contact-directory';
import { useContactDirectory } from '../contacts/contacts-context';

// Neither text names a person or mentions menopause: it may appear on anyone's lock screen.
const INVITE_TEXT =
  'I use Awake Now to see, silently, which friends are up at night too. Install it and add me, and I’ll add you:';
const REMINDER_TEXT =
  'I’ve added you on Awake Now. Open the app, tap Add people and add me back, so we can see when we’re both up.';

interface Sharing {
  shareInvite: (person: Person) => void;
  shareReminder: () => void;
}

export function useSharing(): Sharing {
  const { systemUi, configuration } = useDependencies();
  const { recordInvite } = useContactDirectory();
  const { recordError } = useErrorLog();
  return {
    shareInvite: (person) => {
      // Android does not report whether anything was sent, so opening the sheet counts.
      recordInvite(person).catch(recordError);
      systemUi.shareText(`${INVITE_TEXT} ${configuration.inviteUrl}`).catch(recordError);
    },
    shareReminder: () => {
      systemUi.shareText(REMINDER_TEXT).catch(recordError);
    },
  };
}

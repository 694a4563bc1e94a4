import { useEffect, type ReactElement } from 'react';

import { QueryProvider } from '../api/QueryProvider';
import { ServerClockContext } from '../api/server-clock-context';
import { useErrorLog } from '../errors/error-log';
import type { Account } from '../features/auth/account';
import { AccountContext, useAuthService } from '../features/auth/auth-context';
import { AwakeSessionContext } from '../features/awake-session/awake-session-context';
import { CircleContext } from '../features/circle/circle-context';
import { ContactsContext } from '../features/contacts/contacts-context';
import { NotificationsContext } from '../features/notifications/notifications-context';
import { NoteDraftContext } from '../features/problem-report/note-draft';
import { SettingsContext } from '../features/settings/settings-context';
import { MainNavigator } from '../navigation/MainNavigator';
import { OnboardingNavigator } from '../navigation/OnboardingNavigator';
import { useDependencies } from '../platform/dependencies-context';
import { startSync } from './start-sync';
import { useAsyncResource } from './use-async-resource';
import { openUserServices } from './user-services';

export function SignedInApp({ account }: { account: Account }): ReactElement | null {
  const dependencies = useDependencies();
  const auth = useAuthService();
  const errorLog = useErrorLog();
  const services = useAsyncResource((signal) =>
    openUserServices({ dependencies, account, auth, errorLog, signal }),
  );

  useEffect(
    () => (services ? startSync(services, dependencies) : undefined),
    [services, dependencies],
  );

  if (!services) {
    return null;
  }
  return (
    <QueryProvider api={services.api}>
      <AccountContext value={account}>
        <ServerClockContext value={services.serverClock}>
          <CircleContext value={services.circle}>
            <AwakeSessionContext value={services.awakeSession}>
              <ContactsContext value={services.contacts}>
                <NotificationsContext value={services.notifications}>
                  <SettingsContext value={services.settings}>
                    <NoteDraftContext value={services.noteDraft}>
                      {account.hasCompletedOnboarding ? <MainNavigator /> : <OnboardingNavigator />}
                    </NoteDraftContext>
                  </SettingsContext>
                </NotificationsContext>
              </ContactsContext>
            </AwakeSessionContext>
          </CircleContext>
        </ServerClockContext>
      </AccountContext>
    </QueryProvider>
  );
}

import type { AppDependencies } from '../platform/app-dependencies';
import type { Unsubscribe } from '../platform/subscription';
import type { UserServices } from './user-services';

/** Synchronizes `services` with the server and the phone while the app is in the foreground. */
export function startSync(services: UserServices, dependencies: AppDependencies): Unsubscribe {
  const { awakeSession, circle, contacts, notifications, serverClock, settings } = services;
  const { appLifecycle, contactsProvider, networkMonitor, pushChannel } = dependencies;
  const { recordError } = services.scope;

  function syncContacts(): void {
    if (appLifecycle.isInForeground()) {
      contacts.syncContacts().catch(recordError);
    }
  }

  /** The circle is requested first, and waits for none of the rest. */
  function syncAllServices(): void {
    if (appLifecycle.isInForeground()) {
      circle.startPolling();
      settings.syncSettings();
      notifications.refreshPermission().catch(recordError);
    }
    awakeSession.sendPendingActions();
    syncContacts();
  }

  function enterForeground(): void {
    serverClock.startTicking();
    syncAllServices();
    pushChannel.clearDeliveredNotifications().catch(recordError);
  }

  function enterBackground(): void {
    serverClock.stopTicking();
    circle.stopPolling();
    notifications.setOpenedSessionId(null);
    awakeSession.refusalStore.setState({ error: null });
  }

  const subscriptions = [
    appLifecycle.subscribeToForeground((isInForeground) =>
      isInForeground ? enterForeground() : enterBackground(),
    ),
    networkMonitor.subscribeToChanges(syncAllServices),
    contactsProvider.subscribeToChanges(syncContacts),
    pushChannel.subscribeToTokenChanges(notifications.setPushToken),
    pushChannel.subscribeToOpenedNotifications(notifications.setOpenedSessionId),
  ];
  if (appLifecycle.isInForeground()) {
    enterForeground();
  }

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    enterBackground();
  };
}

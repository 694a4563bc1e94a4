import type { DevicePlatform } from '@awake-now/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import { AppError } from '../../errors/app-error';
import type { NotificationPermission, PushChannel } from '../../platform/push-channel';
import { createRetryingTask, type TaskScope } from '../../state/retrying-task';

export interface NotificationsState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The session named by the notification that the user opened, if any. */
  openedSessionId: string | null;
}

export interface NotificationService {
  store: StoreApi<NotificationsState>;
  /** Reads the permission, and registers the push token if it is granted. */
  refreshPermission: () => Promise<void>;
  /** Shows the system prompt, and registers the push token if it is granted. */
  requestPermission: () => Promise<void>;
  setPushToken: (pushToken: string) => void;
  setOpenedSessionId: (sessionId: string | null) => void;
}

interface NotificationServiceOptions {
  api: Pick<ApiClient, 'registerDeviceToken'>;
  pushChannel: Pick<PushChannel, 'getPermission' | 'requestPermission' | 'getPushToken'>;
  platform: DevicePlatform;
  scope: TaskScope;
}

export function createNotificationService({
  api,
  pushChannel,
  platform,
  scope,
}: NotificationServiceOptions): NotificationService {
  const store = createStore<NotificationsState>(() => ({
    permission: null,
    openedSessionId: null,
  }));
  let currentToken: string | null = null;
  let registeredToken: string | null = null;

  async function getPushToken(): Promise<string> {
    try {
      currentToken ??= await pushChannel.getPushToken();
      return currentToken;
    } catch (cause) {
      const message = `The ${platform} push service returned no token`;
      throw new AppError({ errorCode: 'push_registration_failed', message }, { cause });
    }
  }

  const registerPushToken = createRetryingTask(async () => {
    if (store.getState().permission !== 'granted') {
      return;
    }
    const pushToken = await getPushToken();
    if (pushToken !== registeredToken) {
      await api.registerDeviceToken({ platform, pushToken });
      registeredToken = pushToken;
    }
  }, scope);

  function setPermission(permission: NotificationPermission): void {
    store.setState({ permission });
    registerPushToken();
  }

  return {
    store,
    refreshPermission: () => pushChannel.getPermission().then(setPermission),
    requestPermission: () => pushChannel.requestPermission().then(setPermission),
    setPushToken: (pushToken) => {
      currentToken = pushToken;
      registerPushToken();
    },
    setOpenedSessionId: (openedSessionId) => store.setState({ openedSessionId }),
  };
}

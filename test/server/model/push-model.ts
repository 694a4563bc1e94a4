import { MS_PER_MINUTE, type QuietHours } from '@awake-now/protocol';

import type { CircleModel } from './circle-model';

const RETRY_DELAY_MS = 30_000;

/** The offsets in January, when the test clock starts. */
export const UTC_OFFSET_MINUTES = { UTC: 0, 'America/Sao_Paulo': -180, 'Asia/Kolkata': 330 };

interface QuietSettings {
  timeZone: keyof typeof UTC_OFFSET_MINUTES;
  quietHours: QuietHours;
}

interface Delivery {
  senderId: string;
  sessionId: string;
  recipientId: string;
  pushToken: string;
  /** Set once the first attempt has failed. */
  retryAtMs?: number;
}

/** Returns the local time as `HH:mm`. */
export function formatLocalTime(timeMs: number, timeZone: QuietSettings['timeZone']) {
  const localTime = new Date(timeMs + UTC_OFFSET_MINUTES[timeZone] * MS_PER_MINUTE);
  return localTime.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

function isQuietAt(timeMs: number, settings?: QuietSettings) {
  if (!settings?.quietHours.isEnabled) {
    return false;
  }
  const { startTime, endTime } = settings.quietHours;
  const localTime = formatLocalTime(timeMs, settings.timeZone);
  return startTime < endTime
    ? localTime >= startTime && localTime < endTime
    : localTime >= startTime || localTime < endTime;
}

export type PushModel = ReturnType<typeof createPushModel>;

/** The rules for who receives a push, and when. It shares no code with the server. */
export function createPushModel(circles: CircleModel, getTimeMs: () => number) {
  const pushTokens = new Map<string, string>();
  const quietSettings = new Map<string, QuietSettings>();
  let deliveries: Delivery[] = [];

  function enqueueDeliveries(senderId: string, sessionId: string) {
    for (const [recipientId, pushToken] of pushTokens) {
      if (circles.isMutual(senderId, recipientId)) {
        deliveries.push({ senderId, sessionId, recipientId, pushToken });
      }
    }
  }

  /** A block cancels the pushes between the two users, even if they become mutual again. */
  function cancelDeliveries(...userIds: [string, string]) {
    deliveries = deliveries.filter(
      ({ senderId, recipientId }) => !userIds.includes(senderId) || !userIds.includes(recipientId),
    );
  }

  function isDue({ retryAtMs = 0 }: Delivery) {
    return retryAtMs <= getTimeMs();
  }

  function isPermitted({ senderId, sessionId, recipientId, pushToken }: Delivery) {
    return (
      circles.getActiveSession(senderId)?.id === sessionId &&
      circles.isMutual(senderId, recipientId) &&
      pushTokens.get(recipientId) === pushToken &&
      !isQuietAt(getTimeMs(), quietSettings.get(recipientId))
    );
  }

  /** A push expires at `endsAt`, or when the recipient's quiet hours begin if that is sooner. */
  function buildPush({ senderId, sessionId, recipientId, pushToken }: Delivery) {
    const endsAtMs = Date.parse(circles.getActiveSession(senderId).endsAt);
    let timeMs = Math.ceil(getTimeMs() / MS_PER_MINUTE) * MS_PER_MINUTE;
    while (timeMs < endsAtMs && !isQuietAt(timeMs, quietSettings.get(recipientId))) {
      timeMs += MS_PER_MINUTE;
    }
    return { sessionId, pushToken, expiresAt: new Date(Math.min(timeMs, endsAtMs)) };
  }

  /** Returns the pushes that a run of the push job attempts. */
  function attemptDeliveries(isProviderFailing: boolean) {
    const attemptedDeliveries = deliveries.filter(isDue).filter(isPermitted);
    const retries = attemptedDeliveries
      .filter(({ retryAtMs }) => isProviderFailing && retryAtMs === undefined)
      .map((delivery) => ({ ...delivery, retryAtMs: getTimeMs() + RETRY_DELAY_MS }));
    deliveries = [...deliveries.filter((delivery) => !isDue(delivery)), ...retries];
    return attemptedDeliveries.map(buildPush);
  }

  return { pushTokens, quietSettings, enqueueDeliveries, cancelDeliveries, attemptDeliveries };
}

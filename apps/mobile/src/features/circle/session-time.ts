import { MS_PER_MINUTE, MS_PER_SECOND, type AwakeSession } from '@awake-now/protocol';

export function isSessionActive(session: AwakeSession | null, timeMs: number): boolean {
  return session !== null && Date.parse(session.endsAt) > timeMs;
}

export function getDurationMinutes({ startedAt, endsAt }: AwakeSession): number {
  return (Date.parse(endsAt) - Date.parse(startedAt)) / MS_PER_MINUTE;
}

export function getElapsedMinutes(session: AwakeSession, timeMs: number): number {
  return Math.floor(
    (clampToSession(session, timeMs) - Date.parse(session.startedAt)) / MS_PER_MINUTE,
  );
}

export function getRemainingSeconds(session: AwakeSession, timeMs: number): number {
  return Math.ceil((Date.parse(session.endsAt) - clampToSession(session, timeMs)) / MS_PER_SECOND);
}

/** The estimate of the server's time can be slightly earlier than `startedAt`. */
function clampToSession({ startedAt, endsAt }: AwakeSession, timeMs: number): number {
  return Math.min(Math.max(timeMs, Date.parse(startedAt)), Date.parse(endsAt));
}

/** The whole text of a push. It names nobody: the app resolves the name from the session id. */
export const NOTIFICATION_TITLE = 'A friend is up';

/** The silent Android channel that the app creates and the server addresses. */
export const ANDROID_CHANNEL_ID = 'awake';

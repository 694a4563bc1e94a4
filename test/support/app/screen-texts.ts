export const CONTACTS_PERMISSION_TEXT = 'Find your people';
export const EMPTY_CIRCLE_TEXT = 'Your circle is empty — add someone';
export const NOTIFICATION_PERMISSION_TEXT = 'It never wakes you';
export const OFFLINE_ERROR_TEXT = 'You’re offline. Check your connection and try again.';
export const OFFLINE_STRIP_TEXT = 'Offline — status may be stale';
export const UNKNOWN_CONTACT_TEXT = 'Number not in your contacts';
export const WELCOME_TEXT = 'Someone you love might be up too.';

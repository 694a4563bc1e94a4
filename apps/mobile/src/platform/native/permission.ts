import { PermissionStatus, type PermissionResponse } from 'expo';

/**
 * Android's `status` alone misleads: it is `denied` after a refusal that still allows a prompt, and
 * for notifications also before the first prompt. Its `granted` ignores the notifications switch.
 */
export function mapPermission({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): 'undetermined' | 'granted' | 'denied' {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

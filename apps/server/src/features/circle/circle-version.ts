import type { CircleResponse } from '@awake-now/protocol';

import { computeSha256 } from '../../crypto/digests';

const SEPARATOR = '.';

/**
 * Joins the user's own id and a digest of the visible content, so it reveals no other change. The
 * id lets a poll subscribe before its one statement has authenticated it.
 */
export function computeCircleVersion(
  userId: string,
  content: Pick<CircleResponse, 'ownSession' | 'members'>,
): string {
  return userId + SEPARATOR + computeSha256(JSON.stringify(content)).toString('base64url');
}

/** The result is untrusted. A version with another user's id never equals the caller's. */
export function getVersionUserId(circleVersion: string): string {
  const [userId = ''] = circleVersion.split(SEPARATOR);
  return userId;
}

import { ApiError } from '../../errors/api-error';

/** The user who sent an authenticated request. */
export interface Caller {
  userId: string;
  phoneHmac: Buffer;
  authTokenHash: Buffer;
}

export function createInvalidAuthTokenError(): ApiError {
  return new ApiError('invalid_auth_token', 'Authorization header holds no valid auth token');
}

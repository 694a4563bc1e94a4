import type { ReactElement } from 'react';

import { getErrorCode } from '../../errors/app-error';
import { ErrorMessage, Message } from '../../ui/Message';
import type { CodeVerification } from './use-code-verification';
import { SLOW_REQUEST_TEXT } from './use-is-slow';

/** The one message below the code field. */
export function CodeStatus({ verification }: { verification: CodeVerification }): ReactElement {
  const { lockoutSeconds, isVerifying, isSlow, hasResent } = verification;
  const error = verification.verifyError ?? verification.resendError;
  if (lockoutSeconds > 0) {
    return (
      <Message
        tone="error"
        text={`Code invalid. You can ask for a new one in ${lockoutSeconds} s.`}
        announcement="Code invalid. You can ask for a new one in a minute."
      />
    );
  }
  if (getErrorCode(error) === 'code_locked') {
    return <Message tone="info" text="You can ask for a new code now." />;
  }
  if (isVerifying) {
    return <Message tone="pending" text={isSlow ? SLOW_REQUEST_TEXT : 'Checking your code…'} />;
  }
  if (hasResent) {
    return <Message tone="success" text="A new code is on its way." />;
  }
  return <ErrorMessage error={error} />;
}

import {
  VERIFICATION_CODE_LENGTH,
  type Region,
  type VerifyCodeResponse,
} from '@awake-now/protocol';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useApi } from '../../api/api-context';
import { AppError, getErrorCode, isTransientError } from '../../errors/app-error';
import { useAuthService } from './auth-context';
import { parseCodeInput } from './parse-code-input';
import { useIsSlow } from './use-is-slow';
import { useRemainingSeconds } from './use-remaining-seconds';

export interface CodeVerification {
  code: string;
  /** The wrong code, until the user types again. */
  rejectedCode: string | undefined;
  isVerifying: boolean;
  isSlow: boolean;
  isResending: boolean;
  hasResent: boolean;
  lockoutSeconds: number;
  verifyError: Error | null;
  resendError: Error | null;
  changeCode: (input: string) => void;
  retryVerification: () => void;
  resendCode: () => void;
}

export function useCodeVerification(phoneNumber: string, region: Region): CodeVerification {
  const api = useApi();
  const auth = useAuthService();
  const [code, setCode] = useState('');
  const [lockoutSeconds, startLockout] = useRemainingSeconds();
  // A code is single-use, so a retry after a later step failed must not verify it again.
  const credentialsRef = useRef<VerifyCodeResponse>(null);

  function handleError(error: Error): void {
    if (error instanceof AppError && error.errorCode === 'code_locked') {
      startLockout(error.retryAfterSeconds ?? 0);
    }
    // Any edit of a full code would be submitted, and cost an attempt.
    if (!isTransientError(error)) {
      setCode('');
    }
  }

  const verifyMutation = useMutation({
    mutationFn: async (verificationCode: string) => {
      const credentials =
        credentialsRef.current ?? (await api.verifyCode({ phoneNumber, verificationCode }));
      credentialsRef.current = credentials;
      await auth.signIn({ ...credentials, phoneNumber, region });
    },
    onError: handleError,
  });
  const resendMutation = useMutation({
    mutationFn: () => api.requestCode(phoneNumber),
    onSuccess: () => setCode(''),
    onError: handleError,
  });

  function changeCode(input: string): void {
    const nextCode = parseCodeInput(input, code);
    if (verifyMutation.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    resendMutation.reset();
    verifyMutation.reset();
    if (nextCode.length === VERIFICATION_CODE_LENGTH) {
      verifyMutation.mutate(nextCode);
    }
  }

  return {
    code,
    rejectedCode:
      getErrorCode(verifyMutation.error) === 'code_invalid' ? verifyMutation.variables : undefined,
    isVerifying: verifyMutation.isPending,
    isSlow: useIsSlow(verifyMutation),
    isResending: resendMutation.isPending,
    hasResent: resendMutation.isSuccess,
    lockoutSeconds,
    verifyError: verifyMutation.error,
    resendError: resendMutation.error,
    changeCode,
    retryVerification: () => verifyMutation.mutate(code),
    resendCode: () => {
      verifyMutation.reset();
      resendMutation.mutate();
    },
  };
}

import {
  VERIFICATION_CODE_LENGTH,
  type Region,
  type VerifyCodeResponse,
} from '@awake-now/protocol';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useApi } from '../../api/api-context';
import { AppError } from '../../errors/app-error';
import { useAuthService } from './auth-context';
import { parseCodeInput } from './parse-code-input';
import { useIsSlow } from './use-is-slow';
import { useRemainingSeconds } from './use-remaining-seconds';

export interface CodeVerification {
  code: string;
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
      setCode('');
    }
  }

  const verify = useMutation({
    mutationFn: async (verificationCode: string) => {
      const credentials =
        credentialsRef.current ?? (await api.verifyCode({ phoneNumber, verificationCode }));
      credentialsRef.current = credentials;
      await auth.signIn({ ...credentials, phoneNumber, region });
    },
    onError: handleError,
  });
  const resend = useMutation({
    mutationFn: () => api.requestCode(phoneNumber),
    onSuccess: () => setCode(''),
    onError: handleError,
  });

  function changeCode(input: string): void {
    const nextCode = parseCodeInput(input, code);
    if (verify.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    resend.reset();
    verify.reset();
    if (nextCode.length === VERIFICATION_CODE_LENGTH) {
      verify.mutate(nextCode);
    }
  }

  return {
    code,
    isVerifying: verify.isPending,
    isSlow: useIsSlow(verify),
    isResending: resend.isPending,
    hasResent: resend.isSuccess,
    lockoutSeconds,
    verifyError: verify.error,
    resendError: resend.error,
    changeCode,
    retryVerification: () => verify.mutate(code),
    resendCode: () => {
      verify.reset();
      resend.mutate();
    },
  };
}

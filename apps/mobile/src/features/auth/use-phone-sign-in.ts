import { getPhoneNumberRegion, normalizePhoneNumber, type Region } from '@awake-now/protocol';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../api/api-context';
import { useIsSlow } from './use-is-slow';

interface PhoneSignIn {
  input: string;
  isInputInvalid: boolean;
  isSending: boolean;
  isSlow: boolean;
  error: Error | null;
  changeInput: (input: string) => void;
  requestCode: () => void;
  openCodeScreen: () => void;
}

export function usePhoneSignIn(selectedRegion: Region): PhoneSignIn {
  const api = useApi();
  const navigation = useNavigation();
  const [input, setInput] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const request = useMutation({ mutationFn: api.requestCode });
  const isSlow = useIsSlow(request);
  const isSending = request.isPending && !isSlow;
  const phoneNumber = normalizePhoneNumber(input, selectedRegion);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setHasSubmitted(false);
    request.reset();
  }

  function requestCode(): void {
    setHasSubmitted(true);
    if (phoneNumber !== null && !isSending) {
      request.mutate(phoneNumber, { onSuccess: openCodeScreen });
    }
  }

  function openCodeScreen(): void {
    if (phoneNumber !== null) {
      // Autofill gives an international number, whose country wins over the picker's.
      const region = getPhoneNumberRegion(phoneNumber) ?? selectedRegion;
      navigation.navigate('Code', { phoneNumber, region });
    }
  }

  return {
    input,
    isInputInvalid: hasSubmitted && phoneNumber === null,
    isSending,
    isSlow,
    error: request.error,
    changeInput,
    requestCode,
    openCodeScreen,
  };
}

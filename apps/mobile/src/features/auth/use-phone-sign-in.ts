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
  const requestMutation = useMutation({ mutationFn: api.requestCode });
  const isSlow = useIsSlow(requestMutation);
  const isSending = requestMutation.isPending && !isSlow;
  const phoneNumber = normalizePhoneNumber(input, selectedRegion);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setHasSubmitted(false);
    requestMutation.reset();
  }

  function openCodeScreen(): void {
    if (phoneNumber !== null) {
      // Autofill gives an international number, whose country wins over the picker's.
      const region = getPhoneNumberRegion(phoneNumber) ?? selectedRegion;
      navigation.navigate('Code', { phoneNumber, region });
    }
  }

  function requestCode(): void {
    setHasSubmitted(true);
    if (phoneNumber !== null && !isSending) {
      requestMutation.mutate(phoneNumber, { onSuccess: openCodeScreen });
    }
  }

  return {
    input,
    isInputInvalid: hasSubmitted && phoneNumber === null,
    isSending,
    isSlow,
    error: requestMutation.error,
    changeInput,
    requestCode,
    openCodeScreen,
  };
}

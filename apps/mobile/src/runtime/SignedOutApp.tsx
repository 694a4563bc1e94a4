import type { ReactElement } from 'react';

import { createApiClient } from '../api/api-client';
import { QueryProvider } from '../api/QueryProvider';
import { useErrorLog } from '../errors/error-log';
import { SignInNavigator } from '../navigation/SignInNavigator';
import { useDependencies } from '../platform/dependencies-context';

export function SignedOutApp(): ReactElement {
  const { configuration, fetch } = useDependencies();
  const { recordError } = useErrorLog();
  const api = createApiClient({ apiUrl: configuration.apiUrl, fetch, onError: recordError });
  return (
    <QueryProvider api={api}>
      <SignInNavigator />
    </QueryProvider>
  );
}

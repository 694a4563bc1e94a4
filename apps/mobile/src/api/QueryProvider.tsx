import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useErrorLog } from '../errors/error-log';
import type { ApiClient } from './api-client';
import { ApiContext } from './api-context';

interface QueryProviderProps {
  api: ApiClient;
  children: ReactNode;
}

/** Provides `api` and a query cache that is discarded with this component. */
export function QueryProvider({ api, children }: QueryProviderProps): ReactElement {
  const { recordError } = useErrorLog();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        mutationCache: new MutationCache({ onError: recordError }),
        // Offline, a request fails at once and the screen says so, instead of waiting unseen.
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: Infinity },
          mutations: { networkMode: 'always', gcTime: Infinity },
        },
      }),
  );
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

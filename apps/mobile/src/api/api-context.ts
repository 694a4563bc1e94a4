import { createRequiredContext } from '../state/required-context';
import type { ApiClient } from './api-client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('Api');

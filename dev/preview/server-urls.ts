import { z } from 'zod';

import type { DevServerUrls } from '../server/control-protocol';

/** `startPreviewServer` sets both variables. */
export const SERVER_URLS: DevServerUrls = {
  apiUrl: z.url().parse(process.env.EXPO_PUBLIC_API_URL),
  controlUrl: z.url().parse(process.env.EXPO_PUBLIC_CONTROL_URL),
};

import { devicePlatformSchema, type DevicePlatform } from '@awake-now/protocol';

import type { PushChannel, PushChannels } from './push-channel';

export interface PlatformChannel {
  platform: DevicePlatform;
  channel: PushChannel;
}

/** Returns the platforms that have a channel, each with its channel. */
export function listPlatformChannels(pushChannels: PushChannels): PlatformChannel[] {
  return devicePlatformSchema.options.flatMap((platform) => {
    const channel = pushChannels[platform];
    return channel ? [{ platform, channel }] : [];
  });
}

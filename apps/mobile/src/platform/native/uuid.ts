import { getRandomValues } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, which `uuid` reads unless it is given the random bytes. */
export function generateUuid(): string {
  return uuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}

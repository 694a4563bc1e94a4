import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns SHA-256(pepper ‖ phoneNumber) in hexadecimal. `phoneNumber` must be normalized. */
export function hashPhoneNumber(pepper: string, phoneNumber: string): string {
  return bytesToHex(sha256(utf8ToBytes(pepper + phoneNumber)));
}

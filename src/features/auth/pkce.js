import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const createCodeVerifier = () => bytesToHex(randomBytes(32));

/** The S256 method of RFC 7636. */
export function createCodeChallenge(codeVerifier) {
  const digest = sha256(utf8ToBytes(codeVerifier));
  return global
    .btoa(String.fromCharCode(...digest))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

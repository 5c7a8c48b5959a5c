/** Hermes has no WebCrypto. This supplies the two methods that jose calls to verify an ES256 token. */
import { p256 } from '@noble/curves/nist.js';
import type { JWK } from 'jose';
import * as base64url from 'jose/base64url';

const UNCOMPRESSED_POINT_PREFIX = 4;

interface VerificationKey {
  [Symbol.toStringTag]: 'CryptoKey';
  type: 'public';
  algorithm: EcKeyImportParams;
  usages: string[];
  point: Uint8Array;
}

async function importKey(
  format: string,
  jwk: JWK,
  algorithm: EcKeyImportParams,
  _isExtractable: boolean,
  usages: string[],
): Promise<VerificationKey> {
  if (format !== 'jwk' || jwk.crv !== 'P-256' || !jwk.x || !jwk.y) {
    throw new TypeError(`importKey expects a P-256 JWK, got format=${format} crv=${jwk.crv}`);
  }
  const point = Uint8Array.from([
    UNCOMPRESSED_POINT_PREFIX,
    ...base64url.decode(jwk.x),
    ...base64url.decode(jwk.y),
  ]);
  return { [Symbol.toStringTag]: 'CryptoKey', type: 'public', algorithm, usages, point };
}

async function verify(
  _algorithm: EcdsaParams,
  key: VerificationKey,
  signature: Uint8Array,
  data: Uint8Array,
): Promise<boolean> {
  // JWS allows signatures with a high S value, which noble rejects by default.
  return p256.verify(signature, data, key.point, { lowS: false });
}

export function installSubtleCrypto(): void {
  const scope = globalThis as { crypto?: { subtle?: unknown } };
  scope.crypto ??= {};
  scope.crypto.subtle ??= { importKey, verify };
}

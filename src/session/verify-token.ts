import { jwtVerify } from 'jose/jwt/verify';

import type { Credentials } from '@/api/schema';

import { installSubtleCrypto } from './subtle-crypto';

/** Returns the token's e-mail address. Throws if its signature, issuer or expiry is invalid. */
export async function verifyToken({ token, public_key }: Credentials): Promise<string> {
  installSubtleCrypto();
  const { payload } = await jwtVerify<{ sub: string }>(token, public_key, {
    algorithms: ['ES256'],
    issuer: 'farelane',
    requiredClaims: ['sub', 'exp'],
  });
  return payload.sub;
}

import { createHash, webcrypto } from 'node:crypto';

export { randomBytes as getRandomBytes, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const getRandomValues = webcrypto.getRandomValues.bind(webcrypto);

export async function digest(algorithm: string, bytes: Uint8Array): Promise<ArrayBufferLike> {
  return Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
}

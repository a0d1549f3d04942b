import type { Passkeys } from './passkey.ts';

const asJson = (credential: Credential | null) => (credential as PublicKeyCredential).toJSON() as never;

export const passkeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in globalThis,
  create: options =>
    navigator.credentials
      .create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options as never) })
      .then(asJson),
  get: options =>
    navigator.credentials
      .get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options as never) })
      .then(asJson),
};

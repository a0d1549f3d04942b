// The native half of react-native-passkey, after its Swift and Kotlin, over an emulated authenticator.
import { hash } from 'node:crypto';
import {
  AuthenticatorEmulator,
  packGetAssertionRequest,
  PasskeysCredentialsMemoryRepository,
  unpackGetAssertionResponse,
  WebAuthnEmulator,
} from 'nid-webauthn-emulator';

const WEB_ORIGIN = 'https://localhost';
const origins = { ios: WEB_ORIGIN, android: `android:apk-key-hash:${'A'.repeat(43)}` };

export const newPasskeys = () => ({
  authenticator: new AuthenticatorEmulator({
    credentialsRepository: new PasskeysCredentialsMemoryRepository(),
    signCounterIncrement: 0,
  }),
  /** The code with which the system's sheet ends, such as 'UserCancelled'. */
  error: null,
  /** The options that native code was given, decoded. */
  requests: [],
});

const base64url = bytes => Buffer.from(bytes).toString('base64url');

export function passkeyModule(passkeys) {
  const { OS } = require('react-native').Platform;
  const sheet = (type, respond) => async json => {
    const options = JSON.parse(json);
    passkeys.requests.push(options);
    if (passkeys.error) throw Object.assign(new Error(passkeys.error), { code: passkeys.error });
    const clientData = JSON.stringify({ type, challenge: options.challenge, origin: origins[OS] });
    const { id, ...response } = respond(options, clientData);
    const result = {
      id,
      type: 'public-key',
      response: { ...response, clientDataJSON: base64url(clientData) },
    };
    // Android passes on the system's JSON. iOS gives an object, in which `rawId` is optional.
    return OS === 'android' ? JSON.stringify({ ...result, rawId: id, clientExtensionResults: {} }) : result;
  };
  return {
    create: sheet('webauthn.create', options => {
      const { id, response } = new WebAuthnEmulator(passkeys.authenticator).createJSON(WEB_ORIGIN, options);
      return { id, attestationObject: response.attestationObject };
    }),
    get: sheet('webauthn.get', ({ rpId }, clientData) => {
      const clientDataHash = new Uint8Array(hash('sha256', clientData, 'buffer'));
      const request = packGetAssertionRequest({ rpId, clientDataHash, options: { uv: true } });
      const { credential, authData, signature, user } = unpackGetAssertionResponse(
        passkeys.authenticator.command(request),
      );
      return {
        id: base64url(credential.id),
        authenticatorData: base64url(authData),
        signature: base64url(signature),
        userHandle: base64url(user.id),
      };
    }),
  };
}

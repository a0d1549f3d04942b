import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import type { Input } from '../../../contract/routes';

type Credential = Input<'POST /me/passkeys'>;

export interface Passkeys {
  isSupported: () => boolean;
  create: (options: object) => Promise<Credential>;
  get: (options: object) => Promise<Credential>;
}

// Native results may leave out `rawId` and `type`.
const complete = ({ id, response }: Pick<Credential, 'id' | 'response'>): Credential => ({
  id,
  rawId: id,
  type: 'public-key',
  response,
});

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => Passkey.create(options as PasskeyCreateRequest).then(complete),
  get: options => Passkey.get(options as PasskeyGetRequest).then(complete),
};

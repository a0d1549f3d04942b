import { Phone } from '../../../jest/phone';
import { press, screen, see, signInByCode } from '../../../jest/screens';
import { person } from '../../../jest/server';

const base64url = expect.stringMatching(/^[\w-]+$/);
const text = expect.any(String);

test('a passkey is made after a code sign-in, and signs in from then on', async () => {
  const reader = await person();
  const phone = new Phone();
  await phone.launch();
  await signInByCode(reader);
  await press('Create a passkey');
  await press('Settings');
  await press('Sign out');
  await press('Sign in with a passkey');
  await see('Not started');
  expect(phone.firebase.user.id).toBe(reader.id);

  // PasskeyOptions.swift decodes strictly: one missing field or unknown value fails the whole request.
  const [creation, assertion] = phone.passkeys.requests;
  expect(creation).toMatchObject({
    challenge: base64url,
    rp: { id: text, name: text },
    user: { id: base64url, name: text, displayName: text },
    pubKeyCredParams: [-7, -257].map(alg => ({ alg, type: 'public-key' })),
    timeout: expect.any(Number),
    attestation: 'none',
    excludeCredentials: [],
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  expect(assertion).toMatchObject({ challenge: base64url, rpId: text, userVerification: 'required' });
});

test.each(['UserCancelled', 'NoCredentials', 'RequestFailed'])(
  'case 11: after %s, Sign-in stays and offers the e-mail code',
  async error => {
    const reader = await person();
    const phone = new Phone();
    phone.disk.put('session', { passkeyUserId: reader.id });
    phone.passkeys.error = error;
    await phone.launch();
    await press('Sign in with a passkey');
    await see(/You can sign in with an e-mail code/);
    expect(screen.getAllByRole('button')[0]).toBe(screen.getByRole('button', { name: 'E-mail me a code' }));
    await signInByCode(reader);
    await see('Not started');
  },
);

test('a cancelled creation leaves the way in open', async () => {
  const phone = new Phone();
  phone.passkeys.error = 'UserCancelled';
  await phone.launch();
  await signInByCode(await person());
  await press('Create a passkey');
  await see(/No passkey was made/);
  await press('Not now');
  await see('Not started');
  expect(phone.disk.get('session').passkeyUserId).toBeNull();
});

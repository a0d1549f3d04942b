import { Phone } from '../../jest/phone';
import { field, launchedBy, openConversation, press, see, signInByCode, type } from '../../jest/screens';
import { circle, person } from '../../jest/server';

const notification = { messageId: '1', notification: { body: 'Today’s reading is waiting.' } };

test('a new person signs in by code, gives a name and lands on Today', async () => {
  const newcomer = await person('');
  await new Phone().launch();
  await signInByCode(newcomer);
  await type('Display name', 'Newcomer');
  await press('Continue');
  await press('Not now');
  await see('Not started');
  expect((await newcomer.call('GET /me')).displayName).toBe('Newcomer');
});

test('every screen of a leader opens', async () => {
  const { leader, group } = await circle();
  await launchedBy(leader);
  async function visit(button, sign) {
    await press(button);
    expect(await see(sign)).not.toHaveLength(0);
    await press('Back');
  }
  await visit(/Read again/, 'To think about');
  await visit('History', 'June 2030');
  await visit('Settings', 'Daily reminder');
  await visit('Create a group', 'Create group');
  await visit('Join with code', 'Scan a QR code');
  await press(/Tuesday Circle/);
  await visit('Discuss today', 'From the member');
  await visit(/^Members/, /^Member$/);
  await visit(/^Invite/, new RegExp(group.code.slice(0, 4)));
  await visit('Group settings', 'Delete group');
});

test('a tapped notification opens today’s item, with Today behind it', async () => {
  const phone = await launchedBy((await circle()).member);
  await openConversation();
  phone.emit('rnfb_messaging_notification_opened', notification);
  await see('To think about');
  await press('Back');
  expect(await see('Your groups')).toHaveLength(1);
});

test('so does the notification that launched the app', async () => {
  const phone = new Phone(await person());
  phone.firebase.launchNotification = notification;
  await phone.launch();
  expect((await field('Your reflection')).props.value).toBe('');
});

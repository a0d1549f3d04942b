import { fireEvent } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { Phone, settle } from '../../jest/phone';
import { nativeView, press } from '../../jest/screens';
import { person } from '../../jest/server';

/** Each picks `timestamp`, or without one dismisses, and gives what the system's picker was showing. */
const pick = {
  async ios(_phone, timestamp) {
    const picker = nativeView(/DateTimePicker/);
    const { date: value, mode, timeZoneName } = picker.props;
    expect(mode).toBe('time');
    await fireEvent(picker, timestamp ? 'change' : 'pickerDismiss', {
      nativeEvent: { timestamp, utcOffset: 0 },
    });
    return { value, timeZoneName };
  },
  async android({ system }, timestamp) {
    const action = timestamp ? 'timeSetAction' : 'dismissedAction';
    system.timeDialog.mockResolvedValueOnce({ action, timestamp, utcOffset: 0 });
    await press(/^Reminder time/);
    return system.timeDialog.mock.lastCall[0];
  },
}[Platform.OS];

test('the reminder time is the one on the dial in any zone, and dismissing changes nothing', async () => {
  const reader = await person();
  const phone = new Phone(reader);
  phone.system.timeZone = 'America/Chicago';
  await phone.launch();
  await press('Settings');
  await settle();

  expect(await pick(phone)).toMatchObject({ value: Date.parse('2001-01-01T20:00Z'), timeZoneName: 'UTC' });
  await settle();
  expect(phone.network.sent('PATCH /me').filter(({ body }) => body.reminderTime)).toEqual([]);
  await pick(phone, Date.parse('2001-01-01T06:45Z'));
  await settle();
  expect((await reader.call('GET /me')).reminderTime).toBe('06:45');
});

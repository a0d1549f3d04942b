import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { addDays, dayIn, endOfDay, HOUR_MS, instantIn } from './days.ts';

const zones = Intl.supportedValuesOf('timeZone');
const zoned = (zone, instant) => Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);

function agreesWithTemporal(zone, instant, times) {
  const date = zoned(zone, instant).toPlainDate();
  const day = date.toString();
  assert.equal(dayIn(zone, instant), day, `${zone} at ${instant}`);
  assert.equal(
    +endOfDay(zone, day),
    date.add({ days: 1 }).toZonedDateTime(zone).epochMilliseconds,
    zone + day,
  );
  for (const time of times) {
    const expected = date.toZonedDateTime({ timeZone: zone, plainTime: time }).epochMilliseconds;
    assert.equal(+instantIn(zone, day, time), expected, `${zone} ${day} ${time}`);
  }
}

test('dates and times agree with Temporal at any instant in any zone', () => {
  const instant = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2037, 0) });
  const agree = (zone, at) => agreesWithTemporal(zone, at, ['00:00', '07:15', '23:59']);
  fc.assert(fc.property(fc.constantFrom(...zones), instant, agree), { seed: 1, numRuns: 2000 });
});

test('they agree on both sides of every clock change of a year, in every zone', () => {
  const times = ['00:00', '00:30', '01:30', '02:00', '02:15', '03:00', '23:30'];
  let changes = 0;
  for (const zone of zones) {
    let change = zoned(zone, Date.UTC(2026, 0));
    while ((change = change.getTimeZoneTransition('next'))?.year === 2026) {
      for (const offset of [-1, 0]) agreesWithTemporal(zone, change.epochMilliseconds + offset, times);
      changes++;
    }
  }
  assert.ok(changes > 200);
});

test('a day on which clocks change is 23 or 25 hours long', () => {
  const hours = day =>
    (endOfDay('America/Chicago', day) - endOfDay('America/Chicago', addDays(day, -1))) / HOUR_MS;
  assert.deepEqual(['2026-03-08', '2026-06-10', '2026-11-01'].map(hours), [23, 24, 25]);
});

test('adding days crosses months, years and leap days', () => {
  assert.equal(addDays('2028-02-28', 1), '2028-02-29');
  assert.equal(addDays('2030-03-01', -1), '2030-02-28');
  assert.equal(addDays('2030-12-31', 1), '2031-01-01');
});

test('an unknown zone throws', () => {
  assert.throws(() => dayIn('America/Nowhere', 0), RangeError);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePassage, verseMark } from './passage.ts';

test('every verse number survives the trip through plain text', () => {
  for (let verse = 1; verse <= 176; verse++) {
    assert.deepEqual(parsePassage(`${verseMark(verse)}Words`)[0].runs, [
      { verse: `${verse}`, text: 'Words' },
    ]);
  }
});

test('paragraphs, lines of poetry and verses that run on are told apart', () => {
  const text = `${verseMark(9)}He rose. ${verseMark(10)}He said,\n\n\t“First line,\n\t${verseMark(11)}second.”`;
  const prose = [
    { verse: '9', text: 'He rose. ' },
    { verse: '10', text: 'He said,' },
  ];
  assert.deepEqual(parsePassage(text), [
    { poetry: false, startsBlock: true, runs: prose },
    { poetry: true, startsBlock: true, runs: [{ verse: '', text: '“First line,' }] },
    { poetry: true, startsBlock: false, runs: [{ verse: '11', text: 'second.”' }] },
  ]);
});

test('ordinary digits are words, not verse numbers', () => {
  assert.deepEqual(parsePassage('153 great fish')[0].runs, [{ verse: '', text: '153 great fish' }]);
});

// What is written to disk is cut to the newest, so that launch stays quick and the record stays
// under Android's 2 MB limit for one row.
import { createTransform } from 'redux-persist';
import type { Cache, GroupDetails, Thread } from './shape';

const MAX_DAYS = 45;
const MAX_THREADS = 60;
const MAX_THREAD_CHARACTERS = 400_000;
/** Roughly what a message's other fields take as JSON. */
const MESSAGE_OVERHEAD = 350;

const newestDays = (byDay: object): object =>
  Object.fromEntries(Object.entries(byDay).sort(byKeyDown).slice(0, MAX_DAYS));

const byKeyDown = ([first]: [string, ...unknown[]], [second]: [string, ...unknown[]]): number =>
  Number(first < second) - Number(first > second);

function newestThreads(allDetails: Cache['details']): Cache['details'] {
  const kept: Record<string, GroupDetails> = {};
  const threads: [string, Thread, GroupDetails][] = [];
  for (const [groupId, details] of Object.entries(allDetails as typeof kept)) {
    const pastDays = details.pastDays?.slice(0, MAX_DAYS);
    const hasEarlierDays = details.hasEarlierDays || pastDays?.length !== details.pastDays?.length;
    kept[groupId] = { ...details, pastDays, hasEarlierDays, threads: {} };
    for (const [day, thread] of Object.entries(details.threads)) threads.push([day, thread!, kept[groupId]]);
  }

  let room = MAX_THREAD_CHARACTERS;
  threads.sort(byKeyDown);
  for (const [day, thread, details] of threads.slice(0, MAX_THREADS)) {
    // One long thread may take half of what is left, so that it cannot push out all the others.
    const floor = room / 2;
    let from = thread.messages.length;
    while (from > 0 && room > floor) room -= thread.messages[--from].text.length + MESSAGE_OVERHEAD;
    details.threads[day] = from
      ? { ...thread, loaded: false, messages: thread.messages.slice(from) }
      : thread;
  }
  return kept;
}

export const bounds = [
  createTransform(newestDays, null, { whitelist: ['items', 'responses'] }),
  createTransform(newestThreads, null, { whitelist: ['details'] }),
];

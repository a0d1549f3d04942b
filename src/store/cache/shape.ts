// What the server last said. It can always be fetched again.
import type { Day } from '../../../contract/days';
import type { Group, Invite, Member, Message, Response, StudyItem, User } from '../../../contract/entities';
import type { Answer } from '../../../contract/routes';

/** Version 0 marks one that the phone made, standing in until the server's copy comes. */
export type ShownMessage = Message & { sending?: boolean };

export type ShownResponse = Pick<Response, 'id' | 'day' | 'text' | 'sharedGroupIds'> & { sending?: boolean };

export interface Thread {
  canReply: boolean;
  /** The server has given us its messages, which it does only once the thread is unlocked. */
  loaded: boolean;
  messages: ShownMessage[];
  authors: Record<string, string>;
}

export interface GroupDetails {
  members?: Member[];
  pastDays?: Answer<'GET /groups/:id/days'>['days'];
  hasEarlierDays?: boolean;
  invite?: Invite;
  threads: Record<Day, Thread | undefined>;
}

export interface Cache {
  me: User | null;
  /** The personal streak as it stood when `day` began. Null until Today was first loaded. */
  streak: { day: Day; before: number } | null;
  items: Record<Day, StudyItem | undefined>;
  responses: Record<Day, ShownResponse | undefined>;
  groups: Group[];
  details: Record<string, GroupDetails | undefined>;
}

/** Undefined for a group that is not ours, so that a late answer cannot bring its words back. */
export function detailsOf(cache: Cache, groupId: string): GroupDetails | undefined {
  if (!cache.groups.some(group => group.id === groupId)) return undefined;
  cache.details[groupId] ??= { threads: {} };
  return cache.details[groupId];
}

export function threadOf(cache: Cache, groupId: string, day: Day): Thread | undefined {
  const details = detailsOf(cache, groupId);
  if (!details) return undefined;
  details.threads[day] ??= { canReply: false, loaded: false, messages: [], authors: {} };
  return details.threads[day];
}

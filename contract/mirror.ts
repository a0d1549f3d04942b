import type { Day } from './days.ts';

/** Where things are in Firestore. firestore.rules guards the same paths. */
export const mirrorPaths = {
  group: (groupId: string): string => `groups/${groupId}`,
  member: (groupId: string, userId: string): string => `groups/${groupId}/members/${userId}`,
  day: (groupId: string, day: Day): string => `groups/${groupId}/days/${day}`,
  messages: (groupId: string, day: Day): string => `groups/${groupId}/days/${day}/messages`,
};

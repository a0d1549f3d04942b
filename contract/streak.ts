/** How many members must share for a group's day to count. */
export const sharesNeeded = (members: number): number => Math.ceil(members / 2);

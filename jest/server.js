// The real server, as other people's phones and its control port reach it.
import { randomUUID } from 'node:crypto';
import { toRequest } from '../contract/request';

export const stack = JSON.parse(process.env.STACK);
export const TODAY = stack.now.slice(0, 10);

/** The accounts that the Firebase stand-in knows, by id. */
export const accounts = new Map();

async function send(base, route, input = {}, idToken) {
  const { method, url, params, data } = toRequest(route, input);
  const response = await fetch(`${base}${url}?${new URLSearchParams(params)}`, {
    method,
    headers: { ...(data && { 'content-type': 'application/json' }), authorization: `Bearer ${idToken}` },
    body: JSON.stringify(data),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} answered ${text}`);
  return JSON.parse(text);
}

export const control = (route, input) => send(stack.control, route, input);

export async function person(displayName = 'Reader') {
  const email = `${randomUUID()}@example.org`;
  const { idToken, userId } = await control('POST /sign-in', { email });
  const call = (route, input) => send(stack.api, route, input, idToken);
  if (displayName) await call('PATCH /me', { displayName });
  const thread = async groupId =>
    (await call('GET /groups/:id/days/:day/messages', { id: groupId, day: TODAY })).messages;
  accounts.set(userId, {
    id: userId,
    email,
    idToken,
    call,
    thread,
    texts: async groupId => (await thread(groupId)).map(message => message.text),
    respond: (text, ...sharedGroupIds) =>
      call('POST /responses', { id: randomUUID(), day: TODAY, text, sharedGroupIds }),
    reply: (groupId, text) => call('POST /messages', { id: randomUUID(), groupId, day: TODAY, text }),
  });
  return accounts.get(userId);
}

export async function groupOf(leader, ...members) {
  const { id } = await leader.call('POST /groups', { name: 'Tuesday Circle' });
  const { code } = await leader.call('GET /groups/:id/invite', { id });
  for (const member of members) await member.call('POST /groups/join', { code });
  const remove = member => leader.call('DELETE /groups/:id/members/:userId', { id, userId: member.id });
  return { id, code, remove };
}

/** A group of two in which the leader has shared, and the member too unless `memberShares` is false. */
export async function circle({ memberShares = true } = {}) {
  const [leader, member] = await Promise.all([person('Leader'), person('Member')]);
  const group = await groupOf(leader, member);
  await leader.respond('From the leader', group.id);
  if (memberShares) await member.respond('From the member', group.id);
  return { leader, member, group };
}

export async function codeMailedTo({ email }) {
  return (await control('GET /mail')).findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}

// Every call of the API. The server's handlers, the app's client and docs/api.md all follow this table.
import { z } from 'zod';
import { dayIn } from './days.ts';
import {
  clockTime,
  day,
  group,
  id,
  instant,
  invite,
  member,
  message,
  response,
  studyItem,
  user,
} from './entities.ts';
import type { RefusalCode } from './errors.ts';
import { checkText, textRules, type TextRule } from './text.ts';

const text = (rule: TextRule) =>
  z
    .string()
    .transform((typed, context) => {
      const checked = checkText(rule, typed);
      if (checked.problem) context.addIssue(checked.problem);
      return checked.text;
    })
    .describe(rule.shape ? `${rule.label} ${rule.shape.hint}` : `${rule.min} to ${rule.max} characters`);

function isNamedZone(zone: string): boolean {
  try {
    return /^[a-z]/i.test(zone) && Boolean(dayIn(zone, 0));
  } catch {
    return false;
  }
}

const timeZone = z
  .string()
  .trim()
  .refine(isNamedZone, 'must be an IANA time zone, such as America/Chicago')
  .describe('an IANA name');
const token = z.string().regex(/^[\x20-\x7e]{1,1024}$/, 'must be 1 to 1024 ASCII characters');
const email = text(textRules.email);
const inviteCode = { code: text(textRules.inviteCode) };
const writtenAt = instant.optional().describe('when the person pressed Submit or Delete');
const editId = id.optional().describe('an edit that repeats this id changes nothing');
const sharedGroupIds = z.array(id).max(500);
const signedIn = z.object({ customToken: z.string() });
const webAuthnOptions = z.object({ challenge: z.string() }).describe('WebAuthn options, in their JSON form');
const credential = {
  id: token,
  rawId: token,
  type: z.literal('public-key').default('public-key'),
  response: z.looseObject({ clientDataJSON: z.string() }),
};
const nothing = z.void();

/** `input` holds path parameters, query and body together. */
function route<Fields extends z.ZodRawShape, Result extends z.ZodType>(
  about: string,
  input: Fields,
  answer: Result,
  ...refusals: RefusalCode[]
) {
  return { about, input: z.object(input), answer, refusals };
}

export const openRoutes = {
  'GET /health': route('Whether the server can reach its database.', {}, z.object({ ok: z.boolean() })),
  'GET /.well-known/apple-app-site-association': route('Ties passkeys to the iOS app.', {}, z.unknown()),
  'GET /.well-known/assetlinks.json': route('Ties passkeys to the Android app.', {}, z.unknown()),
  'POST /auth/code': route('Mails a sign-in code.', { email }, nothing, 'slow_down'),
  'POST /auth/code/verify': route(
    'Trades a code for a Firebase custom token, making the account if it is new.',
    { email, code: text(textRules.signInCode) },
    signedIn,
    'wrong_code',
    'slow_down',
  ),
  'POST /auth/passkey/options': route(
    'Starts a passkey sign-in. With an address, only that account’s passkeys will do.',
    { email: email.optional() },
    webAuthnOptions,
    'slow_down',
  ),
  'POST /auth/passkey/verify': route(
    'Trades a WebAuthn assertion for a Firebase custom token.',
    credential,
    signedIn,
    'wrong_passkey',
  ),
};

export const signedInRoutes = {
  'GET /me': route('The caller’s profile.', {}, user),
  'PATCH /me': route(
    'Changes the profile.',
    {
      displayName: text(textRules.displayName).optional(),
      timeZone: timeZone.optional(),
      reminderOn: z.boolean().optional(),
      reminderTime: clockTime.optional(),
      nudgesOn: z.boolean().optional(),
    },
    user,
  ),
  'DELETE /me': route('Deletes the account and all that it wrote.', {}, nothing),
  'POST /me/passkeys/options': route('Starts making a passkey.', {}, webAuthnOptions, 'slow_down'),
  'POST /me/passkeys': route('Saves a WebAuthn registration.', credential, nothing),
  'PUT /devices': route(
    'Registers a phone for pushes. A token belongs to the last account that registered it.',
    { id: token, pushToken: token, platform: z.enum(['ios', 'android']) },
    nothing,
  ),
  'DELETE /devices/:id': route('Stops pushes to a phone.', { id: token }, nothing),
  'GET /today': route(
    'The caller’s date, its item and the next seven, and the caller’s groups.',
    {},
    z.object({
      day,
      item: studyItem.nullable(),
      upcoming: z.array(studyItem),
      response: response.nullable(),
      personalStreak: z.int(),
      groups: z.array(group),
    }),
  ),
  'GET /items/:day': route('One date’s item.', { day }, studyItem, 'no_item'),
  'POST /responses': route(
    'Saves the day’s response, and shares it with those of the groups that are the caller’s.',
    { id, day, text: text(textRules.response), sharedGroupIds: sharedGroupIds.default([]), writtenAt },
    response,
    'day_closed',
    'no_item',
    'already_responded',
    'not_found',
  ),
  'PATCH /responses/:id': route(
    'Edits a response and its reflections.',
    {
      id,
      text: text(textRules.response).optional(),
      sharedGroupIds: sharedGroupIds.optional(),
      writtenAt,
      editId,
    },
    response,
    'day_closed',
    'not_found',
  ),
  'DELETE /responses/:id': route(
    'Erases a response and its reflections.',
    { id, writtenAt },
    nothing,
    'day_closed',
    'not_found',
  ),
  'GET /responses': route(
    'One month of the caller’s responses, with their items.',
    {
      month: z
        .string()
        .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM')
        .describe('YYYY-MM'),
    },
    z.object({ responses: z.array(response), items: z.array(studyItem) }),
  ),
  'POST /groups': route(
    'Creates a group in the caller’s time zone, with the caller as leader.',
    {
      id: id.optional(),
      name: text(textRules.groupName),
      description: text(textRules.description).optional(),
    },
    group,
    'slow_down',
  ),
  'POST /groups/preview': route(
    'Shows which group a code leads to.',
    inviteCode,
    z.object({ name: z.string(), memberCount: z.int() }),
    'code_not_found',
    'code_expired',
    'already_member',
    'group_full',
    'slow_down',
  ),
  'POST /groups/join': route(
    'Joins by code.',
    inviteCode,
    group,
    'code_not_found',
    'code_expired',
    'already_member',
    'group_full',
    'slow_down',
  ),
  'GET /groups/:id': route(
    'A group and its members, longest-standing first.',
    { id },
    group.extend({ members: z.array(member) }),
    'not_member',
  ),
  'PATCH /groups/:id': route(
    'Renames a group or sets its reminder hour.',
    {
      id,
      name: text(textRules.groupName).optional(),
      reminderHour: z.int().min(0).max(23).describe('0 to 23').optional(),
    },
    group,
    'not_member',
    'leader_only',
  ),
  'DELETE /groups/:id': route('Deletes a group for everyone.', { id }, nothing, 'not_member', 'leader_only'),
  'GET /groups/:id/invite': route('The live code, made if there is none.', { id }, invite, 'not_member'),
  'POST /groups/:id/invite': route(
    'Revokes the code and makes a new one.',
    { id },
    invite,
    'not_member',
    'leader_only',
  ),
  'PATCH /groups/:id/members/:userId': route(
    'Makes a member a leader.',
    { id, userId: id, role: z.literal('leader') },
    nothing,
    'not_member',
    'leader_only',
    'not_found',
  ),
  'DELETE /groups/:id/members/:userId': route(
    'Removes a member and replaces the code. With the caller’s own id, leaves.',
    { id, userId: id },
    nothing,
    'not_member',
    'leader_only',
    'last_leader',
    'not_found',
  ),
  'POST /groups/:id/nudges': route(
    'Nudges a member who has not responded.',
    { id, toUserId: id },
    nothing,
    'not_member',
    'not_found',
    'already_nudged',
    'already_responded',
  ),
  'GET /groups/:id/days': route(
    'Past days, newest first, 30 a page.',
    { id, before: day.optional() },
    z.object({ days: z.array(z.object({ day, responseCount: z.int() })) }),
    'not_member',
  ),
  'GET /groups/:id/days/:day/messages': route(
    'A day’s thread, oldest first, and its authors’ names by id. Both are empty while it is locked.',
    { id, day },
    z.object({
      locked: z.boolean(),
      canReply: z.boolean(),
      messages: z.array(message),
      authors: z.record(z.string(), z.string()),
    }),
    'not_member',
  ),
  'POST /messages': route(
    'Replies in a thread that holds the caller’s reflection.',
    { id, groupId: id, day, text: text(textRules.reply) },
    message,
    'not_member',
    'locked',
    'not_found',
  ),
  'PATCH /messages/:id': route(
    'Edits a reply (1000 characters at most), or the response behind a reflection.',
    { id, text: text({ ...textRules.response, label: 'Message' }), writtenAt, editId },
    message,
    'not_found',
    'not_member',
    'day_closed',
  ),
  'DELETE /messages/:id': route(
    'Erases a reply, or un-shares a reflection.',
    { id },
    nothing,
    'not_found',
    'not_member',
  ),
};

export const routes = { ...openRoutes, ...signedInRoutes };

export type Route = keyof typeof routes;
export type Input<R extends Route> = z.input<(typeof routes)[R]['input']>;
export type CleanInput<R extends Route> = z.output<(typeof routes)[R]['input']>;
export type Answer<R extends Route> = z.output<(typeof routes)[R]['answer']>;

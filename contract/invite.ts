import { checkText, textRules } from './text.ts';

const LABEL = 'Scripture Study invite code';
const IN_TEXT = new RegExp(`${LABEL} ([A-Z\\d]{4}.?[A-Z\\d]{4})`, 'i');

/** What the QR image holds and the shared message ends with. Any camera shows it as readable words. */
export const inviteText = (code: string): string => `${LABEL} ${code}`;

/** The code in a scanned QR image or a pasted invitation, if it is one of ours. */
export function codeInInvite(text: string): string | undefined {
  const code = text.match(IN_TEXT)?.[1];
  return code && checkText(textRules.inviteCode, code).text;
}

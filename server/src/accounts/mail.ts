import { createTransport } from 'nodemailer';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';

export function connectMail(url: string, from: string): Context['mail'] {
  // Someone is waiting, and their phone gives up after 15 s.
  const transport = createTransport({
    url,
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  });
  return async (address, subject, text) => {
    await transport
      .sendMail({ from, to: { name: '', address }, subject, text })
      .catch((error: { rejected?: string[]; responseCode?: number }) => {
        // Nodemailer rejects some addresses itself, with no code. A code under 500 means "try later".
        const undeliverable = error.rejected?.length && (error.responseCode ?? 500) >= 500;
        throw undeliverable ? new Refusal('invalid', 'email: That address can’t receive mail.') : error;
      });
  };
}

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
      .catch((error: { command?: string; responseCode?: number }) => {
        const undeliverable = error.command === 'RCPT TO' && Number(error.responseCode) >= 500;
        throw undeliverable ? new Refusal('invalid', 'email: That address can’t receive mail.') : error;
      });
  };
}

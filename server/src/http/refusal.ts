import { refusals, type RefusalCode } from '../../../contract/errors.ts';

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: RefusalCode, message?: string, retryAfterSeconds?: number) {
    super(message ?? refusals[code][1]);
    this.code = code;
    this.status = refusals[code][0];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

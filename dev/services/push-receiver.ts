import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen, type Service } from './listen.ts';

export interface FcmMessage {
  token: string;
  notification: { title: string; body: string };
}

export interface PushReceiver extends Service {
  received: FcmMessage[];
  /** By push token: how FCM refuses it, for as long as the entry stays. */
  refusals: Map<string, { status: number; errorCode: string; retryAfter?: number }>;
}

/** Stands in for FCM's HTTP v1 endpoint, behind the real Firebase SDK. */
export async function startPushReceiver(): Promise<PushReceiver> {
  const received: FcmMessage[] = [];
  const refusals: PushReceiver['refusals'] = new Map();
  const server = createServer(async (request, response) => {
    const sent = (await json(request).catch(() => null)) as { message: FcmMessage } | null;
    if (!sent) return;
    const refusal = refusals.get(sent.message.token);
    response.setHeader('content-type', 'application/json');
    if (refusal) {
      const { status, errorCode, retryAfter } = refusal;
      const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
      response.writeHead(status, retryAfter ? { 'retry-after': String(retryAfter) } : {});
      response.end(JSON.stringify({ error: { code: status, message: errorCode, details } }));
    } else {
      response.end(JSON.stringify({ name: `messages/${received.push(sent.message)}` }));
    }
  });
  return { ...(await listen(server)), received, refusals };
}

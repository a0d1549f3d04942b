import { toRequest } from '../contract/request.ts';
import type { Answer, Input, Route } from '../contract/routes.ts';
import { LOOPBACK } from './services/listen.ts';

export type Call = <R extends Route>(route: R, input?: Input<R>) => Promise<Answer<R>>;

/** Calls the API. A refusal throws an error with its `status`, `code`, `message` and `retryAfter`. */
export function apiClient(api: string, idToken?: string, headers: Record<string, string> = {}): Call {
  return async (route, input) => {
    const { method, url, params = {}, data } = toRequest(route, input ?? {});
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
    const response = await fetch(`${api}${url}?${query}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(idToken && { authorization: `Bearer ${idToken}` }),
        ...headers,
      },
      body: JSON.stringify(data),
    });
    const answer = await response.json();
    if (response.ok) return answer as never;
    const refusal = { status: response.status, retryAfter: response.headers.get('retry-after') };
    throw Object.assign(new Error(), answer, refusal);
  };
}

/** What `signInWithCustomToken` does on a phone. */
export async function exchangeCustomToken(
  authPort: number,
  token: string,
): Promise<{ idToken: string; userId: string }> {
  const url = `http://${LOOPBACK}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  const { idToken } = (await response.json()) as { idToken: string };
  return { idToken, userId: JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub };
}

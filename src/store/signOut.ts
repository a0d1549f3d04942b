import { requestAs } from './api';
import { idTokenFor, signOutOfFirebase } from './device/auth';
import { releaseStalePush } from './notifications';
import { getSession, updateSession } from './session';
import type { Thunk } from './userStore';

const TOKEN_WAIT_MS = 1000;

/** When it is the server that ended the session, unsent words stay on the phone for this user. */
export const endSession =
  ({ expired }: { expired: boolean }): Thunk =>
  async (_dispatch, _getState, runtime) => {
    if (runtime.closed) return;
    await runtime.close({ eraseWriting: !expired });
    const idToken = await Promise.race([
      idTokenFor(runtime.userId).catch(() => null),
      new Promise<null>(resolve => setTimeout(resolve, TOKEN_WAIT_MS, null)),
    ]);
    await signOutOfFirebase();
    await updateSession({ userId: null, expired, pushTokenIsStale: getSession().hasPushToken });
    releaseStalePush(idToken).catch(() => {});
  };

export const signOut = (): Thunk => endSession({ expired: false });

export const deleteAccount = (): Thunk => async (dispatch, _getState, runtime) => {
  await requestAs(runtime.userId, 'DELETE /me', {});
  await updateSession({ passkeyUserId: null });
  await dispatch(signOut());
};

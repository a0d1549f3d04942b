import { randomUUID } from 'node:crypto';
import type { Input } from '../../contract/routes.ts';
import type { Stack } from '../../dev/stack.ts';
import { person } from './support.ts';

/** A person with a phone that takes pushes. `pushes` waits for those that are due, and lists all so far. */
export async function withPhone(stack: Stack, role: string, profile?: Input<'PATCH /me'>) {
  const owner = await person(stack, role, profile);
  const device = { id: 'phone', pushToken: randomUUID(), platform: 'android' } as const;
  await owner.call('PUT /devices', device);
  async function pushes() {
    await stack.catchUp();
    return stack.pushes.received.filter(({ token }) => token === device.pushToken);
  }
  return { ...owner, device, pushes };
}

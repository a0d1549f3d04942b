import { useState, type ComponentProps, type ReactElement } from 'react';
import type { Group } from '../../contract/entities';
import { Button } from './Button';
import { Confirm } from './Sheet';

type Props = { group: Group } & Pick<ComponentProps<typeof Confirm>, 'task' | 'onConfirm'>;

export function LeaveGroup({ group, ...confirm }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const text =
    group.memberCount === 1
      ? 'You are its only member, so the group will be deleted. Your own reflections stay in History.'
      : 'What you shared stays with the group, and your own reflections stay in History.';
  return (
    <>
      <Button kind="danger" label="Leave group" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`Leave ${group.name}?`}
          text={text}
          action="Leave"
          onClose={() => setAsking(false)}
          {...confirm}
        />
      )}
    </>
  );
}

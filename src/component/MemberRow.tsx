import type { ReactElement, ReactNode } from 'react';
import type { Member } from '../../contract/entities';
import { Avatar } from './Avatar';
import { Row } from './Row';

export function MemberRow({
  member,
  isYou,
  trailing,
}: {
  member: Member;
  isYou: boolean;
  trailing?: ReactNode;
}): ReactElement {
  const { displayName, role, responded } = member;
  return (
    <Row
      leading={<Avatar name={displayName} responded={responded} />}
      title={isYou ? `${displayName} (you)` : displayName}
      detail={`${role === 'leader' ? 'Leader' : 'Member'} · ${responded ? 'Responded' : 'Not yet'}`}
      trailing={trailing}
    />
  );
}

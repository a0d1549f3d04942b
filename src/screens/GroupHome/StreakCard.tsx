import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Day } from '../../../contract/days';
import type { Group, Member } from '../../../contract/entities';
import { sharesNeeded } from '../../../contract/streak';
import { Avatar } from '../../component/Avatar';
import { Card } from '../../component/Card';
import { Flame } from '../../component/Flame';
import { count, shortDay } from '../../component/format';
import { Text } from '../../component/Text';
import { layout, space, themed } from '../../theme';

/** A larger group's names are left to the Members screen. */
export const SMALL_GROUP = 12;

function outlook({ pendingStreak, streak, memberCount, respondedCount }: Group): string {
  if (pendingStreak) return 'Pending: this day is added at midnight.';
  const missing = sharesNeeded(memberCount) - respondedCount;
  if (missing <= 0) return 'This day will count once your reflection is sent.';
  return `${count(missing, 'more reflection')} to ${streak ? 'keep it going' : 'start a streak'}.`;
}

export function StreakCard({
  group,
  members = [],
  today,
}: {
  group: Group;
  members?: Member[];
  today: Day;
}): ReactElement {
  const styles = useStyles();
  const streak = group.pendingStreak ?? group.streak;
  const named = members.length <= SMALL_GROUP;
  const respondersFirst = [...members].sort(
    (first, second) => Number(second.responded) - Number(first.responded),
  );
  return (
    <Card>
      <View style={layout.row}>
        <Flame lit={streak > 0} size={52} />
        <View style={layout.fill}>
          <Text kind="title">{streak ? `${streak}-day streak` : 'A fresh start'}</Text>
          <Text kind="small" color="quiet">
            {outlook(group)}
            {group.bestStreak > streak && ` Your best is ${count(group.bestStreak, 'day')}.`}
          </Text>
        </View>
      </View>
      <View style={styles.responders}>
        <Text kind="strong">
          {group.respondedCount} of {group.memberCount} responded
          {group.day !== today && ` for ${shortDay(group.day)}, the group’s date`}
        </Text>
        <View style={styles.avatars}>
          {respondersFirst.map(({ userId, displayName, responded }) => (
            <View
              key={userId}
              role="img"
              accessible
              aria-label={`${displayName} ${responded ? 'has responded' : 'has not responded yet'}`}
              style={named && styles.named}
            >
              <Avatar name={displayName} responded={responded} />
              {named && (
                <Text
                  kind="small"
                  color="quiet"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.name}
                >
                  {displayName.split(' ')[0]}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themed(colors => ({
  responders: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.rule },
  avatars: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  named: { width: 53, alignItems: 'center', gap: space.xs },
  name: { fontSize: 12, maxWidth: '100%' },
}));

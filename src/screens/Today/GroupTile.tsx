import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Group } from '../../../contract/entities';
import { Card } from '../../component/Card';
import { Flame } from '../../component/Flame';
import { Text } from '../../component/Text';
import { layout, space, themed } from '../../theme';

export function GroupTile({ group, onPress }: { group: Group; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { name, respondedCount, memberCount, pendingStreak } = group;
  const streak = pendingStreak ?? group.streak;
  return (
    <Card onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text kind="title" numberOfLines={2}>
            {name}
          </Text>
          <Text kind="small" color="quiet">
            {respondedCount} of {memberCount} responded
          </Text>
        </View>
        <View
          style={styles.streak}
          role="img"
          aria-label={`${streak}-day streak${pendingStreak ? ', pending' : ''}`}
        >
          <View style={layout.tightRow}>
            <Flame lit={streak > 0} />
            <Text kind="title">{streak}</Text>
          </View>
          {pendingStreak !== null && (
            <Text kind="small" color="quiet" maxFontSizeMultiplier={1.3}>
              pending
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.marks, memberCount > 20 && styles.crowded]}>
        {Array.from({ length: memberCount }, (_mark, index) => (
          <View key={index} style={[styles.mark, index < respondedCount && styles.responded]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themed(colors => ({
  streak: { alignItems: 'flex-end' },
  marks: { flexDirection: 'row', gap: space.xs },
  crowded: { gap: 1 },
  mark: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.rule },
  responded: { backgroundColor: colors.accent },
}));

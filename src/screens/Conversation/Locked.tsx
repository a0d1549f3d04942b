import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Day } from '../../../contract/days';
import type { Group } from '../../../contract/entities';
import { Blur } from '../../component/Blur';
import { Button } from '../../component/Button';
import { Card } from '../../component/Card';
import { Empty } from '../../component/Notice';
import { layout, space, themed } from '../../theme';

// Screen readers read through a blur, so what lies under it is only lines.
const PLACEHOLDERS = [
  ['35%', '100%', '92%', '60%'],
  ['28%', '96%', '45%'],
  ['40%', '100%', '88%', '97%', '30%'],
  ['32%', '90%', '70%'],
  ['38%', '100%', '55%'],
  ['30%', '94%', '100%', '40%'],
  ['36%', '98%', '75%'],
] as const;

interface Props {
  group: Group;
  day: Day;
  hasResponse: boolean;
  onJoin: () => void;
}

export function Locked({ group, day, hasResponse, onJoin }: Props): ReactElement {
  const styles = useStyles();
  const shared = group.day === day ? group.respondedCount : 0;
  const others = shared ? `${shared} ${shared === 1 ? 'person has' : 'people have'} shared so far. ` : '';
  return (
    <View style={layout.fill}>
      <View aria-hidden style={styles.preview}>
        {PLACEHOLDERS.map((widths, card) => (
          <Card key={card}>
            {widths.map((width, line) => (
              <View key={line} style={[styles.line, line === 0 && styles.author, { width }]} />
            ))}
          </Card>
        ))}
      </View>
      <Blur />
      <ScrollView contentContainerStyle={styles.prompt}>
        <Card>
          <Empty
            icon="lock"
            title="Add your reflection to join"
            text={`${others}The conversation opens once you share yours with this group.`}
          >
            <Button label={hasResponse ? 'Share your reflection' : 'Read and reflect'} onPress={onJoin} />
          </Empty>
        </Card>
      </ScrollView>
    </View>
  );
}

const useStyles = themed(colors => ({
  preview: { ...StyleSheet.absoluteFill, gap: space.md, padding: space.md, overflow: 'hidden' },
  line: { height: 9, borderRadius: 5, backgroundColor: colors.outline, opacity: 0.55 },
  author: { backgroundColor: colors.accent },
  prompt: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
}));

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { verseMark, parsePassage } from '../../contract/passage';
import { layout, space, themed } from '../theme';
import { Text } from './Text';

export const Passage = memo(function PassageLines({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {parsePassage(text).map(({ poetry, startsBlock, runs }, line) => (
        <View key={line} style={[startsBlock && line > 0 && styles.block, poetry && styles.poetry]}>
          {poetry && (
            // In the margin, so that the lines of a poem stay flush.
            <Text kind="small" color="accent" allowFontScaling={false} style={styles.margin}>
              {runs[0].verse}
            </Text>
          )}
          <Text kind="scripture" selectable style={poetry && layout.fill}>
            {runs.flatMap(({ verse, text: words }, run) => [
              verse && !(poetry && run === 0) ? (
                <Text key={run} kind="scripture" color="accent">
                  {verseMark(Number(verse))}
                </Text>
              ) : null,
              words,
            ])}
          </Text>
        </View>
      ))}
    </View>
  );
});

export function Prompts({ prompts }: { prompts: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      {prompts.map(prompt => (
        <Text key={prompt} style={styles.prompt}>
          {prompt}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themed(colors => ({
  block: { marginTop: space.md + 2 },
  poetry: { flexDirection: 'row', marginBottom: space.xs + 2 },
  margin: { width: 24, paddingTop: 3, fontSize: 12 },
  prompt: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.accent },
}));

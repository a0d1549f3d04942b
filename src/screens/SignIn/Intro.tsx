import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../component/Text';
import { layout } from '../../theme';

export function Intro({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={layout.stack}>
      <Text kind="display" role="heading" center>
        {title}
      </Text>
      <Text color="quiet" center>
        {text}
      </Text>
    </View>
  );
}

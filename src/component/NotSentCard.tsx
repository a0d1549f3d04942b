import Clipboard from '@react-native-clipboard/clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Day } from '../../contract/days';
import { layout } from '../theme';
import { Button } from './Button';
import { shortDay } from './format';
import { Notice } from './Notice';
import { Text } from './Text';
import { useDiscardQuestion } from './useDiscardQuestion';

interface Props {
  notSent: { what: string; day: Day; reason: string; text?: string };
  onDiscard: () => void;
}

export function NotSentCard({ notSent: { what, day, reason, text }, onDiscard }: Props): ReactElement {
  const [copied, setCopied] = useState(false);
  const discard = useDiscardQuestion(Boolean(text) && !copied, onDiscard);

  function copy(): void {
    Clipboard.setString(text ?? '');
    setCopied(true);
  }
  return (
    <Notice icon="alert" title="Not sent" text={`${what} for ${shortDay(day)}. ${reason}`}>
      {text ? (
        <Text kind="reflection" numberOfLines={5}>
          {text}
        </Text>
      ) : null}
      <View style={layout.wrap}>
        {text ? (
          <Button
            compact
            kind="outline"
            label={copied ? 'Copied' : 'Copy'}
            icon={copied ? 'check' : undefined}
            onPress={copy}
          />
        ) : null}
        <Button compact kind="plain" label="Discard" onPress={discard.ask} />
      </View>
      {discard.sheet}
    </Notice>
  );
}

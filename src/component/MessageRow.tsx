import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Message } from '../../contract/entities';
import { layout, radius, space, themed } from '../theme';
import { Avatar } from './Avatar';
import { IconButton } from './Button';
import { messageTime } from './format';
import { Sending } from './Status';
import { Text } from './Text';

interface Props {
  message: Message & { sending?: boolean };
  author: string;
  timeZone: string;
  /** Given for the reader's own messages. */
  onOptions?: (message: Message) => void;
}

export const MessageRow = memo(function MessageContent({
  message,
  author,
  timeZone,
  onOptions,
}: Props): ReactElement {
  const styles = useStyles();
  const { text, responseId, deleted, sending, createdAt, editedAt, day } = message;
  if (deleted) {
    return (
      <View testID="message" style={[styles.row, styles.deleted]}>
        <Text kind="small" color="quiet" style={styles.italic}>
          Deleted message
        </Text>
        {sending && <Sending />}
      </View>
    );
  }

  const facts = [responseId && 'Reflection', messageTime(createdAt, day, timeZone), editedAt && 'edited'];
  const openOptions = onOptions && (() => onOptions(message));
  return (
    <View testID="message" style={styles.row}>
      {/* Screen readers and keyboards get the options button in place of the long press. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openOptions}
        style={({ pressed }) => [
          responseId ? styles.reflection : styles.reply,
          pressed && openOptions && layout.pressed,
        ]}
      >
        <View style={layout.row}>
          <Avatar name={author} />
          <View style={layout.fill}>
            <Text kind="strong" numberOfLines={1}>
              {author}
            </Text>
            {sending ? (
              <Sending />
            ) : (
              <Text kind="small" color="quiet">
                {facts.filter(Boolean).join(' · ')}
              </Text>
            )}
          </View>
          {openOptions && (
            <IconButton icon="more" color="quiet" label="Message options" onPress={openOptions} />
          )}
        </View>
        <Text kind={responseId ? 'reflection' : 'body'} style={!responseId && styles.underName}>
          {text}
        </Text>
      </Pressable>
    </View>
  );
});

const useStyles = themed(colors => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.xs + 2 },
  reflection: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
  reply: { paddingHorizontal: space.md + 1, paddingVertical: space.xs },
  underName: { marginLeft: 40 + space.md },
  deleted: { ...layout.wrap, marginLeft: 40 + 2 * space.md },
  italic: { fontStyle: 'italic' },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../store/messages/messagesSlice';
import { colors, corner, space } from '../../theme';
import Text from '../common/Text';

const CAPTIONS = {
  sending: 'Sending…',
  sent: 'Sent',
  failed: 'Not sent. Tap to retry.',
};

type Props = { message: Message };

export default function MessageBubble({
  message: { body, fromSupport, state },
}: Props): ReactElement {
  const failed = state === 'failed';
  return (
    <View
      testID="message"
      style={[styles.message, !fromSupport && styles.mine]}
    >
      <View
        style={[
          styles.bubble,
          !fromSupport && styles.myBubble,
          failed && styles.failed,
        ]}
      >
        <Text selectable={!failed}>{body}</Text>
      </View>
      <Text variant="caption" tone={failed ? 'down' : 'muted'}>
        {fromSupport ? 'Support' : CAPTIONS[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2 },
  mine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  myBubble: { borderColor: colors.goldFill, backgroundColor: colors.goldFill },
  failed: { borderColor: colors.down },
});

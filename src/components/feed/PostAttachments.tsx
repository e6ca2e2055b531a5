import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../contracts/social';
import { useOpenLink } from '../../hooks/feed/useOpenLink';
import { colors, corner, layouts, space } from '../../theme';
import Touchable from '../common/Touchable';

type Props = { attachments: Attachment[] };

export default function PostAttachments({ attachments }: Props): ReactElement {
  const openLink = useOpenLink();
  return (
    <View style={[layouts.wrap, styles.grid]}>
      {attachments.map(({ url, previewUrl, description }, index) => (
        <Touchable
          key={index + url}
          role="link"
          aria-label={description || 'Attachment'}
          onPress={() => openLink(url)}
          style={styles.frame}
        >
          <Paperclip size={20} color={colors.muted} />
          {previewUrl ? (
            <Image
              source={{ uri: previewUrl }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: 400, rowGap: space.sm },
  frame: {
    flexGrow: 1,
    flexBasis: '40%',
    height: 170,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: colors.chart,
    overflow: 'hidden',
  },
});

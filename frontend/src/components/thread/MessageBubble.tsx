import type { Message } from '@chageun/domain/contracts/messages';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useLocale } from '../../i18n';
import type { IconName } from '../../theme/icons';
import { formatDate } from '../../utils/dates';
import { Card, IconDisc, Text } from '../kit';
import { PhotoStrip } from '../photos/PhotoStrip';

interface MessageBubbleProps {
  message: Pick<Message, 'body' | 'images' | 'at'>;
  /** The reader's own side stands on the right. */
  mine: boolean;
  author?: { name: string; icon: IconName };
  /** Stands beside the author. */
  badge?: ReactNode;
  /** Stands above the words. */
  lead?: ReactNode;
  children?: ReactNode;
}

export function MessageBubble({
  message,
  mine,
  author,
  badge,
  lead,
  children,
}: MessageBubbleProps): ReactElement {
  // The time is written in the current language.
  useLocale();
  const time = formatDate(message.at, 'time');
  return (
    <Card
      testID="message"
      ground={mine ? 'secondaryContainer' : 'card'}
      style={[mine ? styles.mine : styles.theirs, !author && styles.plain, Boolean(children) && styles.rich]}
    >
      {author && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full flex-row items-center gap-2.5">
            <IconDisc name={author.icon} />
            <View className="shrink">
              <Text variant="strong" numberOfLines={2}>
                {author.name}
              </Text>
              <Text variant="small" colour="muted">
                {time}
              </Text>
            </View>
          </View>
          {badge}
        </View>
      )}
      {lead}
      {message.body !== '' && <Text selectable>{message.body}</Text>}
      <PhotoStrip urls={message.images} />
      {children}
      {!author && (
        <Text variant="caption" colour="muted" align={mine ? 'right' : 'left'}>
          {time}
        </Text>
      )}
    </Card>
  );
}

// Not a StyleSheet: in a browser its classes would lose to the card's own inline radius and padding.
const styles = {
  mine: { alignSelf: 'flex-end', maxWidth: '86%', borderBottomRightRadius: 4 },
  theirs: { alignSelf: 'flex-start', maxWidth: '96%', borderTopLeftRadius: 4 },
  plain: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10, gap: 6 },
  rich: { width: 460 },
} satisfies Record<string, ViewStyle>;

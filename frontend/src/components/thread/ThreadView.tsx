import type { Message } from '@chageun/domain/contracts/messages';
import dayjs from 'dayjs';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER } from '../../theme/sizes';
import { formatDate } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Text } from '../kit';

interface ThreadViewProps<Item> {
  /** Oldest first. */
  messages: readonly Item[];
  renderMessage: (message: Item) => ReactNode;
  /** Follows the first date, such as the car that the thread is about. */
  subject?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

// Any smaller loss of height is the composer growing, not the keyboard opening.
const LEAST_KEYBOARD_HEIGHT = 150;

/** Messages under their dates. Each new one is scrolled to from its top, so a long one is read from the start. */
export function ThreadView<Item extends Pick<Message, 'id' | 'at'>>({
  messages,
  renderMessage,
  subject,
  header,
  footer,
}: ThreadViewProps<Item>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const revealedId = useRef<string>(null);
  const height = useRef(0);

  function reveal(id: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (id !== messages.at(-1)?.id || id === revealedId.current) return;
    const animated = revealedId.current !== null;
    revealedId.current = id;
    if (messages.length > 1)
      requestAnimationFrame(() => scroller.current?.scrollTo({ y: layout.y - 8, animated }));
  }

  function keepEndInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (height.current - layout.height > LEAST_KEYBOARD_HEIGHT) scroller.current?.scrollToEnd();
    height.current = Math.max(height.current, layout.height);
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={keepEndInView}
      contentContainerStyle={styles.content}
    >
      {header}
      {messages.map((message, index) => {
        const earlier = messages[index - 1];
        const day = formatDate(message.at, dayjs().isSame(message.at, 'year') ? 'dayWithWeekday' : 'full');
        return (
          <View key={message.id} className="gap-3" onLayout={(event) => reveal(message.id, event)}>
            {!(earlier && dayjs(earlier.at).isSame(message.at, 'day')) && (
              <Text variant="small" colour="muted" align="center">
                {dotted(day, !earlier && subject)}
              </Text>
            )}
            {renderMessage(message)}
          </View>
        );
      })}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16 },
});

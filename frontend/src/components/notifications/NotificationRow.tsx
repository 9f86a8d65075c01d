import type { Notification } from '@chageun/domain/contracts/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAgo } from '../../utils/dates';
import { Card, IconDisc, Text } from '../kit';
import { UnreadDot } from '../thread/UnreadDot';
import { KIND_ICONS } from './kindIcons';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, read, createdAt } = notification;
  return (
    <Card size="row" onPress={onPress} style={{ flexDirection: 'row', padding: 12 }}>
      <IconDisc name={KIND_ICONS[kind]} tone={read ? 'neutral' : 'primary'} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="small" colour="muted" fill>
            {title}
          </Text>
          <Text variant="caption" colour="muted">
            {formatAgo(createdAt)}
          </Text>
          {!read && <UnreadDot />}
        </View>
        <Text variant={read ? 'body' : 'strong'}>{body}</Text>
      </View>
    </Card>
  );
}

import type { User } from '@chageun/domain/contracts/auth';
import type { Role } from '@chageun/domain/contracts/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { Card, Icon, IconDisc, Pill, Text } from '../kit';

const ROLE_ICON: Record<Role, IconName> = {
  owner: 'steering',
  engineer: 'account-wrench-outline',
  shop: 'store-outline',
};

export function ProfileCard({ user, onPress }: { user: User; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card size="summary" onPress={onPress}>
      <View className="flex-row items-center gap-3.5">
        <IconDisc name={ROLE_ICON[user.role]} size={60} tone="primary" />
        <View className="flex-1 gap-1.5">
          <Text variant="title">{user.displayName}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Pill label={t(`settings.role.${user.role}`)} />
            {user.district !== null && (
              <Pill tone="neutral" icon="map-marker-outline" label={user.district} />
            )}
          </View>
        </View>
        <Icon name="pencil-outline" />
      </View>
    </Card>
  );
}

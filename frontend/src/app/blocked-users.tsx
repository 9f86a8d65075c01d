import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/community/Byline';
import { Button, Card, EmptyState, ListRow, Loaded, Screen } from '../components/kit';
import { useBlockedUsers } from '../hooks/community/useBlockedUsers';

export default function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { blocked, unblock } = useBlockedUsers();
  return (
    <Screen title={t('community.block.listTitle')} back="/settings">
      <Loaded query={blocked} skeleton={[136]}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState icon="account-cancel-outline" message={t('community.block.empty')} />
          ) : (
            <Card style={{ gap: 0, paddingVertical: 4 }}>
              {users.map((user) => (
                <ListRow
                  key={user.id}
                  flush
                  leading={<Avatar id={user.id} name={user.displayName} />}
                  title={user.displayName}
                  trailing={
                    <Button
                      small
                      kind="tonal"
                      label={t('community.block.unblock')}
                      onPress={() => unblock(user)}
                    />
                  }
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

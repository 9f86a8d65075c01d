import type { FeedFilter } from '@chageun/domain/contracts/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedList } from '../../components/community/FeedList';
import { ModelChips } from '../../components/community/ModelChips';
import { RulesSheet } from '../../components/community/RulesSheet';
import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  IconButton,
  Screen,
  SearchField,
} from '../../components/kit';
import { useFeed } from '../../hooks/community/useFeed';

function narrowestOf({ search, author, model }: FeedFilter): 'search' | 'mine' | 'model' | 'all' {
  if (search) return 'search';
  if (author) return 'mine';
  return model ? 'model' : 'all';
}

export default function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const { posts, filter, setScope, typed, setTyped, rules, write } = useFeed();
  const writing = { icon: 'pencil-outline', label: t('community.write'), onPress: write } as const;
  return (
    <Screen
      title={t('community.title')}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="account-edit-outline"
            label={t('community.filter.mine')}
            onPress={() => setScope({ author: 'me' })}
          />
          <IconButton icon="shield-check-outline" label={t('community.rules.title')} onPress={rules.show} />
        </>
      }
      pinned={
        <View className="gap-2.5 px-3 pb-2">
          <SearchField placeholder={t('community.search')} value={typed} onChangeText={setTyped} />
          <ChipRow scrolls>
            <Chip
              label={t('community.filter.all')}
              chosen={!filter.model && !filter.author}
              onPress={() => setScope({})}
            />
            {filter.author && <Chip chosen label={t('community.filter.mine')} onPress={() => setScope({})} />}
            <ModelChips value={filter.model} onChange={(model) => setScope({ model })} />
          </ChipRow>
        </View>
      }
    >
      <FeedList
        key={JSON.stringify(filter)}
        posts={posts}
        empty={
          <EmptyState
            icon="forum-outline"
            message={t(`community.empty.${narrowestOf(filter)}`)}
            action={writing}
          />
        }
      />
      {posts.data?.items.length !== 0 && <FloatingButton {...writing} />}
      <RulesSheet rules={rules} />
    </Screen>
  );
}

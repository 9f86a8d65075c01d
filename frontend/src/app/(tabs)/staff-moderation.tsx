import type { CaseState } from '@chageun/domain/contracts/moderation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaseCard } from '../../components/community/CaseCard';
import { EmptyState, Screen, Segmented } from '../../components/kit';
import { PagedRows } from '../../components/kit/PagedRows';
import { useCases } from '../../hooks/community/useModeration';

export default function StaffModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<CaseState>('waiting');
  const cases = useCases(state);
  const states = [
    { value: 'waiting', label: t('community.staff.waiting', { waiting: cases.data?.waitingCount ?? '' }) },
    { value: 'removed', label: t('community.visibility.removed') },
  ] as const;
  return (
    <Screen wide title={t('community.staff.title')} onRefresh={cases.refetch}>
      <View className="w-full max-w-[920px] grow gap-3">
        <View className="max-w-[420px]">
          <Segmented options={states} value={state} onChange={setState} />
        </View>
        <PagedRows
          query={cases}
          empty={<EmptyState icon="check-all" message={t(`community.staff.empty.${state}`)} />}
        >
          {(reported) => <CaseCard key={reported.kind + reported.id} reported={reported} />}
        </PagedRows>
      </View>
    </Screen>
  );
}

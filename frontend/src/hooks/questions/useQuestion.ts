import type { Question } from '@chageun/domain/contracts/questions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failedWith } from '../../data/failure';
import { KEPT_OFFLINE } from '../../data/queryCache';
import { questionQuery } from '../../data/questions';
import { useUser } from '../common/useUser';
import { useLiveThread } from '../thread/useLiveThread';

export type LiveQuestion = Pick<UseQueryResult<Question>, 'data' | 'error' | 'isPaused' | 'refetch'>;

/** An owner's threads stay on the device, to be shown at a shop with no signal. */
export function useQuestion(id: string): LiveQuestion {
  const kept = useUser().role === 'owner' && KEPT_OFFLINE;
  const { data, error, isPaused, refetch } = useQuery({ ...questionQuery(id), ...useLiveThread(), ...kept });
  return { data: failedWith(error, 'not_found') ? undefined : data, error, isPaused, refetch };
}

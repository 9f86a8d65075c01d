import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionPane } from '../../components/console/QuestionPane';
import { QueuePane } from '../../components/console/QueuePane';
import { EmptyState, SplitView } from '../../components/kit';
import { useQuestionQueue } from '../../hooks/console/useQuestionQueue';

export default function StaffQuestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useQuestionQueue();
  const { chosenId, nextId, choose } = queue;
  return (
    <SplitView
      list={<QueuePane queue={queue} />}
      detail={
        chosenId ? <QuestionPane key={chosenId} id={chosenId} nextId={nextId} onChoose={choose} /> : null
      }
      placeholder={<EmptyState icon="account-wrench-outline" message={t('questions.queue.choose')} />}
    />
  );
}

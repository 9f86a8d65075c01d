import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { BookingPane } from '../bookings/BookingPane';
import { EmptyState, SplitView } from '../kit';

export interface BookingChoice {
  chosenId: string | undefined;
  choose: (id: string) => void;
}

/** Opens the booking chosen in its list: beside the list on a wide screen, and over it on a phone. */
export function BookingsBeside({
  children,
}: {
  children: (choice: BookingChoice) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const [chosenId, choose] = useState<string>();
  const close = (): void => choose(undefined);
  return (
    <SplitView
      list={children({ chosenId, choose })}
      detail={chosenId ? <BookingPane key={chosenId} id={chosenId} back={!wide && close} /> : null}
      placeholder={<EmptyState icon="calendar-check-outline" message={t('inbox.choose')} />}
    />
  );
}

import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSoldStatus } from '../../hooks/sell/useSoldStatus';
import { Button, Card, ListRow } from '../kit';

export function SoldCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { changing, markSold, undoSold } = useSoldStatus(vehicle.id);
  const sold = vehicle.status === 'sold';
  return (
    <Card style={{ gap: 4, paddingTop: 6 }}>
      <ListRow
        flush
        icon="handshake-outline"
        tone={sold ? 'success' : undefined}
        title={t(sold ? 'sell.sold.notice' : 'sell.sold.title')}
        detail={t('sell.sold.hint')}
      />
      <Button
        small
        kind="outline"
        busy={changing}
        label={t(sold ? 'sell.sold.undo' : 'sell.sold.mark')}
        onPress={sold ? undoSold : markSold}
      />
    </Card>
  );
}

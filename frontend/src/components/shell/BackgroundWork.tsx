import type { ReactElement } from 'react';
import { useUser } from '../../hooks/common/useUser';
import { useProfileSync } from '../../hooks/shell/useProfileSync';
import { LogSync } from '../log/LogSync';
import { PushRouting } from '../notifications/PushRouting';
import { ReceiptQueue } from '../scan/ReceiptQueue';

/** What goes on for a signed-in person, whichever screen is open. */
export function BackgroundWork(): ReactElement {
  const isOwner = useUser().role === 'owner';
  useProfileSync();
  return (
    <>
      <PushRouting />
      {isOwner && <LogSync />}
      {isOwner && <ReceiptQueue />}
    </>
  );
}

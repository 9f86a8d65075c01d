import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { type QueuedReceipt, queueReceipt, removeReceipt, useReceiptQueue } from '../../data/receiptQueue';
import { device } from '../../device';
import type { PhotoSource } from '../../device/camera.types';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { useDraft } from '../common/useDraft';
import { logOf } from '../expense/useEntryScreen';
import { choosePhotos, offerCameraSettings, preparePhoto } from '../photos/choosePhotos';
import { type CardMessage, useCardMessage } from './useCardMessage';

export const MOST_AT_ONCE = 20;

export interface Scan {
  /** The receipt under review, with its place among those that were chosen together. */
  current: { receipt: QueuedReceipt; number: number; total: number } | null;
  /** A photo that is being made ready to send. */
  preparingUri: string | undefined;
  /** The last receipt is done, and the screen is on its way to the log. */
  finished: boolean;
  cameraRefused: boolean;
  openSettings: () => void;
  start: (source: PhotoSource) => void;
  cardMessage: CardMessage;
  waitingCount: number;
  reviewWaiting: () => void;
  retake: (id: string) => void;
  discard: (id: string) => void;
  noteSaved: (vehicle: Vehicle) => void;
  enterByHand: () => void;
}

export function useScan(vehicle: Vehicle): Scan {
  const { review } = useLocalSearchParams<{ review?: 'waiting' }>();
  const unsaved = useReceiptQueue((queue) => queue.receipts).filter(
    ({ stage, vehicleId }) => stage === 'new' && vehicleId === vehicle.id,
  );
  const [ownIds, setOwnIds] = useState<string[]>([]);
  const [withWaiting, setWithWaiting] = useState(review === 'waiting');
  const [preparing, setPreparing] = useState<string[]>([]);
  const [savedTo, setSavedTo] = useState<Vehicle>();
  const [doneCount, setDoneCount] = useState(0);
  const [cameraRefused, setCameraRefused] = useState(false);
  const { draft: habit, updateDraft: setHabit } = useDraft<{ source?: PhotoSource }>('scan', {});

  const own = ownIds.flatMap((id) => unsaved.find((receipt) => receipt.id === id) ?? []);
  const toReview = withWaiting ? [...new Set([...own, ...unsaved])] : own;
  const leftCount = toReview.length + preparing.length;
  const lastSavedTo = leftCount === 0 ? savedTo : undefined;
  useEffect(() => {
    if (lastSavedTo) router.dismissTo(logOf(lastSavedTo.id));
  }, [lastSavedTo]);

  async function queuePhoto(uri: string): Promise<string[]> {
    try {
      const photo = await preparePhoto(uri);
      return photo ? [await queueReceipt(vehicle.id, { photo })] : [];
    } catch {
      toast.error(i18n.t('expense.saveFailed'));
      return [];
    }
  }

  async function start(source: PhotoSource): Promise<void> {
    const uris = await choosePhotos(source, MOST_AT_ONCE);
    setCameraRefused(uris === 'refused');
    if (uris === 'refused' || uris.length === 0) return;
    setHabit({ source });
    setPreparing(uris);
    for (const uri of uris) {
      const queued = await queuePhoto(uri);
      setOwnIds((ids) => [...ids, ...queued]);
      setPreparing((left) => left.slice(1));
    }
  }

  async function retake(id: string): Promise<void> {
    const uris = await choosePhotos('camera', 1);
    if (uris === 'refused') return offerCameraSettings();
    const [retaken] = uris[0] ? await queuePhoto(uris[0]) : [];
    if (!retaken) return;
    setOwnIds((ids) => [retaken, ...ids]);
    await removeReceipt(id);
  }

  // Someone who last used the camera is one tap from it on the Garage card.
  const openUsualCamera = useEffectEvent(() => {
    if (habit.source === 'camera' && !review && device().camera.opensWithoutTap) void start('camera');
  });
  useEffect(() => {
    const opening = setTimeout(openUsualCamera);
    return () => clearTimeout(opening);
  }, []);

  const [receipt] = toReview;
  return {
    current: receipt ? { receipt, number: doneCount + 1, total: doneCount + leftCount } : null,
    preparingUri: preparing[0],
    finished: lastSavedTo !== undefined,
    cameraRefused,
    openSettings: () => void device().camera.openSettings(),
    start: (source) => void start(source),
    cardMessage: useCardMessage(vehicle.id, (id) => {
      setHabit({ source: undefined });
      setOwnIds([id]);
    }),
    waitingCount: unsaved.length,
    reviewWaiting: () => setWithWaiting(true),
    retake: (id) => void retake(id),
    discard: (id) => {
      setDoneCount(leftCount > 1 ? doneCount + 1 : 0);
      void removeReceipt(id);
    },
    noteSaved: (car) => {
      setDoneCount(doneCount + 1);
      setSavedTo(car);
    },
    enterByHand: () => router.replace({ pathname: '/expense', params: { vehicleId: vehicle.id } }),
  };
}

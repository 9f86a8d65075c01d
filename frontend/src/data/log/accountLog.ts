import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useSession } from '../../stores/session';
import { accountStorage } from '../accountStorage';
import { call, RequestFailure, serverOffsetMs } from '../client';
import { LogBook, type LogSnapshot } from './logBook';

const SIGNED_OUT: LogSnapshot = {
  loaded: false,
  complete: false,
  cars: new Map(),
  unsent: new Map(),
  failure: null,
};

export const useLogSnapshot = create<LogSnapshot>(() => SIGNED_OUT);

let open: { ownerId: string; book: LogBook } | null = null;

/** Once its owner has left, a book neither sends with the next person's token nor puts back what sign-out erased. */
function openBook(ownerId: string): LogBook {
  const storage = accountStorage(ownerId);
  const whileOpen = <Result>(work: () => Promise<Result>): Promise<Result> =>
    open?.book === book ? work() : Promise.reject(new RequestFailure('cancelled'));
  const book: LogBook = new LogBook({
    storage: {
      ...storage,
      setItem: (key, value) => whileOpen(() => storage.setItem(key, value)),
      removeItem: (key) => whileOpen(() => storage.removeItem(key)),
    },
    call: (route, request) => whileOpen(() => call(route, request)),
    serverNowMs: () => Date.now() + serverOffsetMs(),
    newId: randomUUID,
    onChange: (snapshot) => {
      if (open?.book === book) useLogSnapshot.setState(snapshot);
    },
  });
  return book;
}

function followSession(): void {
  const { user } = useSession.getState();
  const ownerId = user?.role === 'owner' ? user.id : undefined;
  if (ownerId === open?.ownerId) return;
  open = ownerId ? { ownerId, book: openBook(ownerId) } : null;
  useLogSnapshot.setState(SIGNED_OUT);
  void syncLog();
}

/** The signed-in owner's log. */
export function logBook(): LogBook {
  if (!open) throw new RequestFailure('unauthenticated', 401);
  return open.book;
}

/** Sends what is waiting and fetches what is new. It never rejects. */
export async function syncLog(): Promise<void> {
  await open?.book.sync();
}

useSession.subscribe(followSession);
followSession();

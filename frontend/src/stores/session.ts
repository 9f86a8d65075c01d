import type { User } from '@chageun/domain/contracts/auth';
import { create } from 'zustand';

interface Session {
  token: string | null;
  user: User | null;
}

export const useSession = create<Session>(() => ({ token: null, user: null }));

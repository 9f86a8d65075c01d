import type { User } from '@chageun/domain/contracts/auth';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | null>(null);

export function useOptionalUser(): User | null {
  return useContext(UserContext);
}

/** The signed-in person, on any screen behind sign-in. */
export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('This screen needs a signed-in person.');
  return user;
}

import { useEffect, useState } from 'react';
import { requestCode, signInWithCode } from '../../frontend/src/data/auth';
import { http } from '../../frontend/src/data/client';
import { expireSession } from '../../frontend/src/data/session';
import { useSession } from '../../frontend/src/stores/session';
import type { Panel } from '../panel.types';

const REFRESH_MS = 1500;

async function fetchPanel(): Promise<Panel> {
  return (await http.get<Panel>('/dev/panel')).data;
}

/** Goes through the real sign-in, reading the random code from the mail stand-in. */
export async function signInAs(identifier: string): Promise<void> {
  await requestCode(identifier);
  const mail = (await fetchPanel()).messages.find(({ to, code }) => to === identifier && code);
  const { token } = useSession.getState();
  if (token) await expireSession(token);
  await signInWithCode(identifier, mail?.code ?? '');
}

/** What the dev server's stand-ins hold, and the code that was sent in the last minute. */
export function usePanel(): { panel?: Panel; freshCode?: string | null } {
  const [state, setState] = useState<ReturnType<typeof usePanel>>({});
  useEffect(() => {
    const refresh = (): void =>
      void fetchPanel().then(
        (panel) =>
          setState({
            panel,
            freshCode: panel.messages.find(({ code, at }) => code && Date.now() - Date.parse(at) < 60_000)
              ?.code,
          }),
        () => setState({}),
      );
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

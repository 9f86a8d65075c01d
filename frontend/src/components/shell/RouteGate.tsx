import { router, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOptionalUser } from '../../hooks/common/useUser';
import { noteArrival, rememberWantedAddress } from '../../stores/arrival';
import { detourFrom } from '../../utils/routeAccess';

function Detour({ to }: { to: string }): null {
  const [from] = useState(useUnstableGlobalHref());
  useFocusEffect(
    useCallback(() => {
      if (to === '/sign-in') {
        rememberWantedAddress(from);
        if (router.canDismiss()) router.dismissAll();
      }
      router.replace(to);
    }, [from, to]),
  );
  return null;
}

function RouteGate({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const user = useOptionalUser();
  const detour = detourFrom(name, user);
  const inside = user !== null && !detour && name !== 'sign-in' && name !== 'welcome';
  useEffect(() => {
    if (inside) noteArrival();
  }, [inside]);
  return detour ? <Detour to={detour} /> : children;
}

/** A navigator's `screenLayout`. A new route is behind sign-in without being listed anywhere. */
export function gatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return <RouteGate name={route.name}>{children}</RouteGate>;
}

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '../../hooks/common/useOnline';
import { usePalette } from '../../theme/usePalette';

/** A list's `refreshControl`. It does not spin offline, where a refresh waits for the connection. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={pull}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.card}
    />
  );
}

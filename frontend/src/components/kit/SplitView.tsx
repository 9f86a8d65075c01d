import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { usePalette } from '../../theme/usePalette';

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is chosen. */
  detail: ReactNode;
  /** Stands where the detail will be, on a wide screen. */
  placeholder: ReactNode;
}

/** A list beside its detail on a wide screen. A phone shows one at a time. */
export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  const palette = usePalette();
  const wide = useWideScreen();
  return (
    <View className="flex-1 flex-row" style={{ backgroundColor: palette.page }}>
      {(wide || !detail) && (
        <View className={wide ? 'w-[330px] border-r' : 'flex-1'} style={{ borderColor: palette.disc }}>
          {list}
        </View>
      )}
      {wide || detail ? <View className="flex-1">{detail || placeholder}</View> : null}
    </View>
  );
}

import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { usePalette } from '../../theme/usePalette';

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is chosen. */
  detail: ReactNode;
  /** Stands where the detail will be, on a wide screen. */
  placeholder: ReactNode;
  /** Called by Android's Back button while a phone shows the detail. */
  onClose: () => void;
}

/** A list beside its detail on a wide screen. A phone shows one at a time. */
export function SplitView({ list, detail, placeholder, onClose }: SplitViewProps): ReactElement {
  const palette = usePalette();
  const wide = useWideScreen();
  const coversList = useIsFocused() && !wide && Boolean(detail);
  useEffect(() => {
    if (!coversList || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listening.remove();
  }, [coversList, onClose]);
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

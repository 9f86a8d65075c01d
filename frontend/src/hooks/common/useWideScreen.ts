import { useWindowDimensions } from 'react-native';
import { WIDE_SCREEN } from '../../theme/sizes';

export function useWideScreen(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN;
}

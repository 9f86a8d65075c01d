import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Camera } from './camera.types';

export const pickPhotos: Camera['pick'] = async (source, limit) => {
  // The system's own library picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        });
  return (assets ?? []).map(({ uri }) => uri);
};

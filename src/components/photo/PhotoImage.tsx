import { Image, StyleSheet, type ImageProps } from 'react-native';

import { useServices } from '@/hooks/useServices';

type PhotoImageProps = Pick<ImageProps, 'resizeMode' | 'alt' | 'onError'> & { path: string };

/** A stored image that fills its parent. */
export function PhotoImage({ path, ...props }: PhotoImageProps) {
  const { fileStore } = useServices();
  return (
    <Image
      source={{ uri: fileStore.getFileUri(path) }}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

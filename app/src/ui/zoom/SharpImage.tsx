import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme.ts';

/** Fills a `ZoomView`. Left to itself, expo-image would decode only enough pixels for 1×. */
export function SharpImage(props: Pick<ImageProps, 'source' | 'onError'>): ReactNode {
  const { imageOpacity } = useTheme();
  return (
    <Image
      {...props}
      accessibilityLabel=""
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="contain"
      style={[StyleSheet.absoluteFill, { opacity: imageOpacity }]}
    />
  );
}

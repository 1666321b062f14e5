import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/basics/size';

/** A view's size once it is known, and the `onLayout` that measures it. */
export function useFrameSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser measures a covered screen as zero.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, measure];
}

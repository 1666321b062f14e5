import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Viewer } from '@/components/album/Viewer';

// From iOS 26 a swipe anywhere goes back. Here it turns the page, and only the edge goes back.
const OPTIONS = { fullScreenGestureEnabled: false };

export default function ViewerRoute(): ReactNode {
  const { album = '', record } = useLocalSearchParams<{ album?: string; record?: string }>();
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <Viewer key={record} albumId={album} recordId={record} />
    </>
  );
}

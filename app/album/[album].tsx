import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AlbumGrid } from '@/components/album/AlbumGrid';

export default function AlbumRoute(): ReactNode {
  const { album } = useLocalSearchParams<{ album: string }>();
  return <AlbumGrid key={album} albumId={album} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DayPhotoPicker } from '@/components/dayPhotos/DayPhotoPicker';

export default function DayPhotosRoute(): ReactNode {
  return <DayPhotoPicker wantedDay={useLocalSearchParams<{ day?: string }>().day} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryScreen } from '@/components/entry/EntryScreen';

export default function RecordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryScreen key={id} id={id} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryScreen } from '@/components/entry/EntryScreen';
import type { EntryParams } from '@/hooks/navigation';

export default function NewRecordRoute(): ReactNode {
  const { day, like, draft } = useLocalSearchParams<EntryParams>();
  return <EntryScreen key={draft} day={day} like={like} draft={draft} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemScreen } from '@/components/recurring/ItemScreen';

export default function RecurringItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} id={id} />;
}

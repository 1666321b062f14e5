import { useLoaded } from '@/hooks/useLoaded';

const load = () => import('./gestures');

/** The parts that are moved by hand, or undefined until their code has arrived. */
export function useGestures(): Awaited<ReturnType<typeof load>> | undefined {
  return useLoaded(load);
}

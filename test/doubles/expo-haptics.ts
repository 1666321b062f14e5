import { phone } from './phone';

export const ImpactFeedbackStyle = { Light: 'light' };

export async function impactAsync() {
  phone.ticks++;
}

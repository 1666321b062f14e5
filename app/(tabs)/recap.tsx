export { RecapTab as default } from '@/components/recap/RecapTab';

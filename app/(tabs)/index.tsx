export { SpendingTab as default } from '@/components/album/SpendingTab';

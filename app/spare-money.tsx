export { SpareMoneyScreen as default } from '@/components/spareMoney/SpareMoneyScreen';

export { RecurringList as default } from '@/components/recurring/RecurringList';

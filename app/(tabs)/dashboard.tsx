export { DashboardTab as default } from '@/components/dashboard/DashboardTab';

export { ToToday as default } from '@/screens/shell/ToToday';

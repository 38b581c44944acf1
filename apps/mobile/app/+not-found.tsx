export { RedirectToToday as default } from '@/screens/shell/RedirectToToday';

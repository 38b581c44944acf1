export { ChangeScreen as default } from '@/screens/plans/change/ChangeScreen';

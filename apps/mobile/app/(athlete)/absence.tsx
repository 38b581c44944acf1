export { AbsenceScreen as default } from '@/screens/absence/AbsenceScreen';

export { PacesScreen as default } from '@/screens/plans/PacesScreen';

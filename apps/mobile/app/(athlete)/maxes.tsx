export { MaxesScreen as default } from '@/screens/maxes/MaxesScreen';

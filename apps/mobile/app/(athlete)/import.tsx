export { ImportScreen as default } from '@/screens/readings/ImportScreen';

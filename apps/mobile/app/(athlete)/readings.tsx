export { ReadingsScreen as default } from '@/screens/readings/ReadingsScreen';

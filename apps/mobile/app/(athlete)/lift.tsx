export { LiftScreen as default } from '@/screens/lift/LiftScreen';

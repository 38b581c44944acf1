export { PlansScreen as default } from '@/screens/plans/PlansScreen';

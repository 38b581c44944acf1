export { RecoveryScreen as default } from '@/screens/recovery/RecoveryScreen';

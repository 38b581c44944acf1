export { Root as default } from '@/screens/shell/Root';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/CrashScreen';

export { AthleteStack as default } from '@/screens/shell/AthleteStack';

export const unstable_settings = { anchor: '(tabs)' };

import { wearLink, type WatchLink } from '@rlt/watch';
import { sendMessage, watchEvents } from 'react-native-wear-connectivity';

export const watchLink: WatchLink = wearLink({ sendMessage, watchEvents });

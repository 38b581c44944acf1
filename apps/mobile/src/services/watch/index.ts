import { browserLink, type WatchLink } from '@rlt/watch';

/** In a browser, the watch is the page at /watch/ in another tab. */
export const watchLink: WatchLink = browserLink('phone');

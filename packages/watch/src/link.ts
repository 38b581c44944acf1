/** One end of the link between phone and watch. It promises nothing about delivery. */
export interface WatchLink {
  send(text: string): void;
  /** Returns a function that stops it. What arrives has not been checked. */
  listen(onMessage: (text: unknown) => void): () => void;
}

const CHANNEL = 'run-lift-watch';

/** The link in a browser, between the phone app's tab and the watch's. */
export function browserLink(side: 'phone' | 'watch'): WatchLink {
  const otherSide = side === 'phone' ? 'watch' : 'phone';
  return {
    send(text) {
      const channel = new BroadcastChannel(`${CHANNEL}-to-${otherSide}`);
      channel.postMessage(text);
      channel.close();
    },
    listen(onMessage) {
      const channel = new BroadcastChannel(`${CHANNEL}-to-${side}`);
      channel.onmessage = (event) => onMessage(event.data);
      return () => channel.close();
    },
  };
}

/** The part of react-native-wear-connectivity that both Android apps use. */
interface WearLibrary {
  sendMessage(message: object, onSent: () => void, onFailed: () => void): void;
  watchEvents: { on(event: 'message', listener: (message: { json?: unknown }) => void): unknown };
}

/** The link over Wear OS's message client, which is the same at both ends. */
export function wearLink({ sendMessage, watchEvents }: WearLibrary): WatchLink {
  // Being out of reach is normal, and the watch asks again until it is answered.
  const ignore = (): void => {};
  return {
    send: (text) => sendMessage({ json: text }, ignore, ignore),
    listen: (onMessage) => watchEvents.on('message', ({ json }) => onMessage(json)) as () => void,
  };
}

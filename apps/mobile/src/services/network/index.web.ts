const EVENTS = ['online', 'offline'];

export function onConnection(listener: (online: boolean) => void): () => void {
  const tell = (): void => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, tell));
  tell();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
}

interface Build {
  setting: string | undefined;
  /** Set in a browser. */
  pageOrigin: string | undefined;
  /** The host and port of Expo's development server, when the app was loaded from one. */
  devServerHost?: string;
  release: boolean;
}

/** The setting, or else where the app was loaded from. A release build on a phone accepts only HTTPS. */
export function chooseServerUrl(build: Build): string | undefined {
  const { setting, pageOrigin, devServerHost, release } = build;
  const loadedFrom = pageOrigin ?? (devServerHost && `http://${devServerHost}`);
  const url = setting?.trim().replace(/\/+$/, '') || loadedFrom;
  const allowed = release && !pageOrigin ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i;
  return url && allowed.test(url) ? url : undefined;
}

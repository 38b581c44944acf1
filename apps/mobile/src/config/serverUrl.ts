interface Build {
  setting: string | undefined;
  /** Set in a browser. */
  pageOrigin: string | undefined;
  release: boolean;
}

/** The setting, or else the page's own origin. A release build on a phone accepts only HTTPS. */
export function chooseServerUrl({ setting, pageOrigin, release }: Build): string | undefined {
  const url = setting?.trim().replace(/\/+$/, '') || pageOrigin;
  const allowed = release && !pageOrigin ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i;
  return url && allowed.test(url) ? url : undefined;
}

// Only a browser has a page around the app, and may darken it unasked.
export const DARK_IS_FORCED: boolean = false;

export const matchBrowserChrome: (
  dark: boolean,
  ground: string,
) => void = () => {};

function lightPageTurnsDark(): boolean {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText =
    'display: none; color-scheme: only light; background: Canvas';
  const [red] = getComputedStyle(probe).backgroundColor.match(/\d+/) ?? [];
  probe.remove();
  return Number(red) < 128;
}

/** Some web views darken even a page that opts out, and leave its drawings unreadable. The dark theme gives them nothing to change. */
export const DARK_IS_FORCED = lightPageTurnsDark();

/** Colours the page and the browser's bars. `only` stops a browser from darkening the light theme itself. */
export function matchBrowserChrome(dark: boolean, ground: string) {
  document.documentElement.style.colorScheme = dark
    ? 'only dark'
    : 'only light';
  document.body.style.background = ground;
  for (const tag of document.querySelectorAll('meta[name="theme-color"]'))
    tag.setAttribute('content', ground);
}

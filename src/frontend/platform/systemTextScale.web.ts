const BROWSER_DEFAULT_PX = 16;
const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  BROWSER_DEFAULT_PX;

export function useSystemTextScale(): number {
  return browserTextScale;
}

import type {MapLinks} from '../../core/directions';

export const APP_ID = window.location.hostname;

const APP_OPENS_WITHIN = 1200;

/** Never in the app's own tab. Rejects when the browser blocks a new one. */
export async function openWebMap({web}: MapLinks) {
  // With "noopener", a blocked tab could not be told from an opened one.
  const tab = window.open(web, '_blank');
  if (!tab) throw new Error('The browser blocked a new tab');
  tab.opener = null;
}

export async function openMapApp(links: MapLinks) {
  if (window.matchMedia('(pointer: coarse)').matches) {
    // A browser does not say whether an app took a link, but the page loses focus when one does.
    let taken = false;
    window.addEventListener('blur', () => (taken = true), {once: true});
    window.open(links.app, '_self');
    await new Promise(resolve => setTimeout(resolve, APP_OPENS_WITHIN));
    if (taken || !document.hasFocus()) return;
  }
  await openWebMap(links);
}

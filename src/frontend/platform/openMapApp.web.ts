import type {MapLinks} from '../../core/directions';

export const APP_ID = window.location.hostname;

const APP_OPENS_WITHIN = 1200;

export async function openMapApp({app, web}: MapLinks) {
  const onPhone = window.matchMedia('(pointer: coarse)').matches;
  if (!onPhone) return void window.open(web, '_blank', 'noopener,noreferrer');

  // A browser does not say whether an app took a link, but the page loses focus when one does.
  window.open(app, '_self');
  await new Promise(resolve => setTimeout(resolve, APP_OPENS_WITHIN));
  // This long after the tap, a new tab would be blocked.
  if (document.hasFocus()) window.open(web, '_self');
}

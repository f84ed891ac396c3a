export const APP_ID = window.location.hostname;

const APP_OPENS_WITHIN = 1200;

/** A browser does not say whether an app took a link, but the page loses focus when one does. */
export async function openMapApp(appLink: string, webLink: string) {
  window.open(appLink, '_self');
  await new Promise(resolve => setTimeout(resolve, APP_OPENS_WITHIN));
  if (document.hasFocus())
    window.open(webLink, '_blank', 'noopener,noreferrer');
}

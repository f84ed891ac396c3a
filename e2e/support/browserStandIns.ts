/** Headless Chromium shows no notifications, so this records them in `window.shown`. */
export function standInNotifications(page, answer) {
  return page.addInitScript(answer => {
    window.shown = [];
    window.Notification = class {
      static permission = sessionStorage.notifications ?? 'default';
      static async requestPermission() {
        return (this.permission = sessionStorage.notifications = answer);
      }
      constructor(title, {body}) {
        window.shown.push(Object.assign(this, {title, body}));
      }
    };
  }, answer);
}

/** Records what is shared or opened in `window.shared` and `window.opened`, so nothing leaves the page. */
export function standInHandOffs(page) {
  return page.addInitScript(() => {
    Object.assign(window, {
      shared: [],
      opened: [],
      open(url) {
        window.opened.push(url);
        return {};
      },
    });
    navigator.share = async ({text}) => void window.shared.push(text);
  });
}

/** Counts haptics, which a browser plays as vibrations. */
export function countHaptics(page) {
  return page.addInitScript(() => {
    window.haptics = 0;
    navigator.vibrate = () => Boolean(++window.haptics);
  });
}

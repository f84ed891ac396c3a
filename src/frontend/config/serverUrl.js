const HELP =
  'Set APP_SERVER_URL to your server’s HTTPS address, such as https://crowds.example.org. See docs/phone.md.';

/** The server that a phone build talks to. Only a development build may do without HTTPS. */
function serverUrl({release}) {
  const setting = process.env.APP_SERVER_URL?.trim();
  if (!setting && !release) return new URL('http://127.0.0.1:3000');
  const url = URL.parse(setting ?? '');
  const protocols = release ? ['https:'] : ['https:', 'http:'];
  if (
    !url ||
    !protocols.includes(url.protocol) ||
    url.href !== `${url.origin}/`
  )
    throw new Error(HELP);
  return url;
}

module.exports = {serverUrl};

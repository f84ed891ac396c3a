import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {slowPollWarning} from './crowds/slowPollWarning';
import {parseEnvFile} from './envFile';
import {createRedactor} from './log';
import {readSettings, SETTING_NAMES} from './settings';

test('.env.template lists every setting, and a plain copy of it changes nothing', () => {
  const template = parseEnvFile(readFileSync('.env.template', 'utf8'));
  expect(Object.keys(template).sort()).toEqual([...SETTING_NAMES].sort());
  expect(readSettings(template)).toMatchObject({
    source: 'sample',
    PORT: 3000,
    HOST: '127.0.0.1',
    POLL_SECONDS: 300,
  });
});

const ENV = 'SEOUL_API_KEY=abc\nDATABASE_URL=postgres://db/seoul\n';

test.each([
  ['an indented comment', ENV.replace('\n', '\n  # the database\n')],
  ['a line of spaces', ENV.replace('\n', '\n   \n')],
  ['a BOM and CRLF', `\ufeff${ENV.replaceAll('\n', '\r\n')}`],
  [
    'export, quotes and spaces',
    ENV.replace(/(\w+)=(.*)/g, 'export $1 = "$2" # note'),
  ],
  ['a setting that is commented out', `#PORT=1\n # HOST=x\n${ENV}`],
])('a .env with %s loses no setting', (_, text) => {
  expect(parseEnvFile(text)).toEqual({
    SEOUL_API_KEY: 'abc',
    DATABASE_URL: 'postgres://db/seoul',
  });
});

test.each([
  [ENV.replace('URL=', 'URL '), 'line 2 is not of the form DATABASE_URL=value'],
  [ENV.toLowerCase(), 'line 1'],
  [`set ${ENV}`, 'line 1'],
  [ENV.replace('abc', '"abc'), 'line 1'],
  [`NOTE="open\n${ENV}OTHER=shut"`, 'line 2'],
  [Buffer.from(ENV, 'utf16le').toString(), 'UTF-8'],
])('a .env that would lose a setting is refused (%#)', (text, message) => {
  expect(() => parseEnvFile(text)).toThrow(message);
});

test('a slow poll is told what it will cost', () => {
  expect([60, 300, 600].map(slowPollWarning)).toEqual(Array(3).fill(undefined));
  expect(slowPollWarning(900)).toMatch(/slow. A typical hour .* 2 weeks/);
  expect(slowPollWarning(10_800)).toMatch(
    /92% of the time.*18 weeks.*never.*trend/,
  );
});

test('a key chooses the live source, and otherwise a recording its own', () => {
  expect(readSettings({SEOUL_API_KEY: 'k', RECORDING: 'r'}).source).toBe(
    'live',
  );
  expect(readSettings({TOUR_API_KEY: 'k', RECORDING: 'r'}).source).toBe(
    'recording',
  );
});

test.each([
  ['PORT', '70000'],
  ['POLL_SECONDS', '5m'],
  ['SEOUL_API_URL', 'http://127.0.0.1:8088/SECRET/json'],
  ['TOUR_API_URL', '127.0.0.1'],
  ['DATABASE_URL', 'mysql://root:SECRET@127.0.0.1/db'],
  ['TRUST_PROXY', 'true'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(
    new RegExp(`^${name} must (?!.*SECRET)`),
  );
});

test('the log hides keys in either spelling, and device ids', () => {
  const line = `a+b== a%2Bb%3D%3D ${crypto.randomUUID()}`;
  expect(createRedactor(['a+b==', undefined])(line)).toBe('[key] [key] [id]');
});

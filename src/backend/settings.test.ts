import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, test} from 'vitest';
import {createRedactor} from './log';
import {readSettings, SETTING_NAMES} from './settings';

test('.env.template lists every setting, and a plain copy of it changes nothing', () => {
  const template = parseEnv(readFileSync('.env.template', 'utf8'));
  expect(Object.keys(template).sort()).toEqual([...SETTING_NAMES].sort());
  expect(readSettings(template)).toMatchObject({
    source: 'sample',
    PORT: 3000,
    HOST: '127.0.0.1',
    POLL_SECONDS: 300,
  });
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

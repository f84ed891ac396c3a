import {execSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import english from '../../../messages/en.json';
import korean from '../../../messages/ko.json';
import {scripts} from '../package.json';
import {chooseLanguage, intlFor} from './intl';

const placeholders = message =>
  [...new Set(message.match(/(?<=\{)[a-z]\w*(?=[,}])/g))].sort();

test('messages/en.json is what `npm run extract-messages` writes', () => {
  const folder = mkdtempSync(join(tmpdir(), 'messages-'));
  const command = scripts['extract-messages'].replace('../../messages', folder);
  execSync(`npx ${command}`, {cwd: join(__dirname, '..')});
  expect(english).toEqual(
    JSON.parse(readFileSync(join(folder, 'en.json'), 'utf8')),
  );
  rmSync(folder, {recursive: true});
});

test('Korean is complete, with the same placeholders, and every message formats', () => {
  expect(Object.keys(korean)).toEqual(Object.keys(english));
  for (const [id, message] of Object.entries(english)) {
    expect([id, placeholders(korean[id])]).toEqual([id, placeholders(message)]);
    const values = Object.fromEntries(
      placeholders(message).map(name => [name, 2]),
    );
    for (const language of ['en', 'ko']) {
      expect(
        intlFor(language).formatMessage({id, defaultMessage: message}, values),
      ).not.toMatch(/[{}#]/);
    }
  }
});

test('the language is the phone’s first that the app speaks', () => {
  const phone = (...codes) => codes.map(languageCode => ({languageCode}));
  expect(chooseLanguage('system', phone('ja', 'ko', 'en'))).toBe('ko');
  expect(chooseLanguage('system', phone('fr'))).toBe('en');
  expect(chooseLanguage('en', phone('ko'))).toBe('en');
});

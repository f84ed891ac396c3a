import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {openApiDocument} from './openApi';

test('docs/openapi.json is current; `npm run generate:openapi` writes it', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(
    openApiDocument(),
  );
});

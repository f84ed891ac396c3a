import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {openApiDocument} from '../src/backend/http/openApi';

const filepath = 'docs/openapi.json';
const options = {...(await resolveConfig(filepath)), filepath};
await writeFile(
  filepath,
  await format(JSON.stringify(openApiDocument()), options),
);

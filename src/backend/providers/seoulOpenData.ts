import * as v from 'valibot';
import {ProviderFault, unknownForm, type Provider} from './request';

const DottedCodeSchema = v.pipe(
  v.object({'RESULT.CODE': v.string()}),
  v.transform(result => result['RESULT.CODE']),
);

const ResultCodeSchema = v.union([
  DottedCodeSchema,
  v.pipe(
    v.object({RESULT: DottedCodeSchema}),
    v.transform(reply => reply.RESULT),
  ),
  v.pipe(
    v.object({RESULT: v.object({CODE: v.string()})}),
    v.transform(reply => reply.RESULT.CODE),
  ),
]);

export function seoulUrl({origin, key}: Provider, path: string): string {
  return `${origin}/${encodeURIComponent(key)}/${path}`;
}

/** For a reply without rows: returns if the city just has none, and throws otherwise. */
export function assertNoData(reply: unknown): void {
  const {success, output: code} = v.safeParse(ResultCodeSchema, reply);
  if (!success || !/^[A-Z]+-\d+$/.test(code)) {
    throw unknownForm();
  }
  if (code === 'INFO-100') {
    throw new ProviderFault('key', 'the city refused SEOUL_API_KEY (INFO-100)');
  }
  if (code !== 'INFO-000' && code !== 'INFO-200') {
    throw new ProviderFault('refused', `the city answered ${code}`);
  }
}

import * as v from 'valibot';
import {NumeralSchema} from './fields';
import {parseReply, ProviderFault, unknownForm} from './request';

const PageSchema = v.object({
  response: v.object({
    header: v.object({resultCode: v.literal('0000')}),
    body: v.object({
      items: v.union([v.literal(''), v.object({item: v.unknown()})]),
      totalCount: NumeralSchema,
    }),
  }),
});

const ResultSchema = v.object({resultCode: NumeralSchema});
const ErrorCodeSchema = v.union([
  v.pipe(
    ResultSchema,
    v.transform(reply => reply.resultCode),
  ),
  v.pipe(
    v.object({response: v.object({header: ResultSchema})}),
    v.transform(reply => reply.response.header.resultCode),
  ),
  v.pipe(
    v.object({
      OpenAPI_ServiceResponse: v.object({
        cmmMsgHeader: v.object({returnReasonCode: NumeralSchema}),
      }),
    }),
    v.transform(
      reply => reply.OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode,
    ),
  ),
]);

function faultOf(reply: unknown): ProviderFault {
  const {success, output: code} = v.safeParse(ErrorCodeSchema, reply);
  if (!success || code === 0) {
    return unknownForm();
  }
  if ([20, 30, 31].includes(code)) {
    return new ProviderFault('key', `TOUR_API_KEY was refused (code ${code})`);
  }
  return [22, 23].includes(code)
    ? new ProviderFault('quota', `the quota is used up (code ${code})`)
    : new ProviderFault('refused', `the service answered code ${code}`);
}

/** One page of either tourism service. */
export function readTourismReply(body: string) {
  const reply = parseReply(body);
  const {success, output} = v.safeParse(PageSchema, reply);
  if (!success) throw faultOf(reply);
  const {items, totalCount} = output.response.body;
  return {items: items === '' ? [] : [items.item].flat(), totalCount};
}

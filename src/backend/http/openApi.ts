import {toJsonSchema} from '@valibot/to-json-schema';
import * as v from 'valibot';
import {version} from '../../../package.json';
import {DEVICE_HEADER} from '../../core/wire/device';
import {UuidSchema} from '../../core/wire/fields';
import {API} from '../../core/wire/api';
import {MAX_BODY_BYTES, type Operation} from '../../core/wire/operation';

function schemaOf(schema: v.GenericSchema) {
  // JSON Schema cannot express a custom check, and its `time` needs seconds.
  const {$schema, ...json} = toJsonSchema(schema, {
    target: 'draft-2020-12',
    ignoreActions: ['check'],
    overrideAction: ({valibotAction: action, jsonSchema}) =>
      action.type === 'iso_time'
        ? {type: jsonSchema.type, pattern: v.ISO_TIME_REGEX.source}
        : undefined,
  });
  return json;
}

const jsonOf = (schema: object) => ({content: {'application/json': {schema}}});

function describe(operationId: string, operation: Operation) {
  const {summary, access, query, body, reply, status = 200} = operation;
  const parameters = Object.entries(query?.entries ?? {}).map(
    ([name, entry]) => ({
      name,
      in: 'query',
      required: entry.type !== 'optional',
      schema: schemaOf(entry),
    }),
  );
  if (access === 'device') {
    parameters.push({
      name: DEVICE_HEADER,
      in: 'header',
      required: true,
      schema: schemaOf(UuidSchema),
    });
  }

  const refusals = {
    ...(parameters.length > 0 && {400: 'Bad input; the message names it.'}),
    ...(body && {413: `The body is over ${MAX_BODY_BYTES} bytes.`}),
    ...(access !== 'public' && {429: 'Too many requests; see Retry-After.'}),
    ...operation.refusals,
  };
  const refusal = jsonOf({$ref: '#/components/schemas/Refusal'});
  return {
    operationId,
    summary,
    parameters,
    ...(body && {requestBody: {required: true, ...jsonOf(schemaOf(body))}}),
    responses: {
      [status]: {
        description: 'Success.',
        ...(reply && jsonOf(schemaOf(reply))),
      },
      ...(access !== 'device' && {304: {description: 'Not modified.'}}),
      ...Object.fromEntries(
        Object.entries(refusals).map(([code, description]) => [
          code,
          {description, ...refusal},
        ]),
      ),
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [id, operation] of Object.entries(API)) {
    (paths[operation.path] ??= {})[operation.method.toLowerCase()] = describe(
      id,
      operation,
    );
  }
  const Refusal = schemaOf(v.object({code: v.string(), message: v.string()}));
  return {
    openapi: '3.1.0',
    info: {title: 'Seoul Congestion Map', version},
    paths,
    components: {schemas: {Refusal}},
  };
}

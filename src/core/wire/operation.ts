import * as v from 'valibot';
import {AreaIdSchema} from './fields';

export const MAX_BODY_BYTES = 64 * 1024;

/** The server checks requests by these, the app is typed by them, and docs/openapi.json is written from them. */
export type Operation = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `device` needs the device's id; it and `search` are rate-limited. */
  access: 'public' | 'search' | 'device';
  query?: v.ObjectSchema<v.ObjectEntries, undefined>;
  body?: v.GenericSchema;
  /** 200 unless given. */
  status?: 201 | 204;
  reply?: v.GenericSchema;
  refusals?: Record<number, string>;
};

/** An operation's query, body or reply; void where it has none. */
export type PartOf<Op, Part extends 'query' | 'body' | 'reply'> =
  Op extends Record<Part, infer Schema extends v.GenericSchema>
    ? v.InferOutput<Schema>
    : void;

export const AreaQuerySchema = v.object({neighborhoodId: AreaIdSchema});
export const NO_SUCH_AREA = {404: 'There is no such neighborhood.'};

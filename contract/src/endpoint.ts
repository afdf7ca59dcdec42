import { z } from 'zod';

/**
 * Who may call an endpoint. An `account` is anyone signed in. A `member` has also given a name,
 * accepted the terms and is not hidden, and so may put things before other people.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator';

/** One HTTP route, described once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one part named `file`. */
  upload?: true;
  /** The JSON reply. With neither this nor `produces`, the reply is an empty 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON, which the handler sends itself. */
  produces?: string;
}

export const endpoint = <const E extends Endpoint>(description: E) => description;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Sent<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;

export type PathParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a caller passes: path parameters, query and body in one flat object. */
export type Input<E extends Endpoint> = PathParams<E> & Sent<E['query']> & Sent<E['body']>;

export type Reply<E extends Endpoint> = E['reply'] extends z.ZodType ? z.output<E['reply']> : void;

export const PATH_PARAM = /:(\w+)/g;

/** Sorts a caller's flat input into the address and the JSON body of a request. */
export function describeRequest({ path, query, body }: Endpoint, input: object = {}) {
  const rest: Record<string, unknown> = { ...input };
  const take = (name: string) => {
    const value = rest[name];
    delete rest[name];
    return encodeURIComponent(typeof value === 'object' ? JSON.stringify(value) : String(value));
  };
  const filledPath = path.replace(PATH_PARAM, (_, name: string) => take(name));
  const search = Object.keys(query?.shape ?? {})
    .filter(name => rest[name] !== undefined)
    .map(name => `${name}=${take(name)}`)
    .join('&');
  return { url: search ? `${filledPath}?${search}` : filledPath, body: body && rest };
}

/** A query parameter that holds JSON. */
export const jsonParam = <S extends z.ZodType>(schema: S) =>
  z.preprocess((value: z.input<S>, context) => {
    try {
      return JSON.parse(String(value)) as unknown;
    } catch {
      context.issues.push({ code: 'custom', message: 'notJson', input: value });
      return z.NEVER;
    }
  }, schema);

export const pageQuery = z.object({
  page: z.coerce.number<number>().int().min(1).max(100_000).optional(),
  after: z.string().max(200).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const listOf = <S extends z.ZodType>(item: S) =>
  z.object({ items: z.array(item), total: z.int(), nextCursor: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}

export const errorReply = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      retryAfterSeconds: z.int().optional(),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.output<typeof errorReply>['error'];

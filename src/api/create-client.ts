import type { AxiosInstance } from 'axios';

import { convertAxiosError } from './api-error';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends undefined ? never : P;
}[keyof paths];

type Json<Content> = Content extends { content: { 'application/json': infer Value } } ? Value : void;

type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters } ? Parameters : never) &
  (Operation extends { requestBody: infer Body } ? { body: Json<Body> } : { body?: never });

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

type Send<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: object extends RequestOptions<paths[P][M]>
    ? [RequestOptions<paths[P][M]>?]
    : [RequestOptions<paths[P][M]>]
) => Promise<ResponseBody<paths[P][M]>>;

/** The OpenAPI file types each path's `path`, `query`, `header`, `body` and response. Failures are `ApiError`s. */
export type ApiClient = { [M in Method]: Send<M> };

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

export function createApiClient(http: AxiosInstance): ApiClient {
  function createSend<M extends Method>(method: M): Send<M> {
    async function send(template: string, options: UntypedOptions = {}): Promise<unknown> {
      try {
        const response = await http.request({
          method,
          url: template.replace(/{(\w+)}/g, (_match, name: string) =>
            encodeURIComponent(options.path?.[name] ?? ''),
          ),
          params: options.query,
          paramsSerializer: { indexes: null },
          headers: options.header,
          data: options.body,
          transitional: { clarifyTimeoutError: true },
        });
        return response.data;
      } catch (error) {
        throw convertAxiosError(error);
      }
    }
    return send as Send<M>;
  }
  return {
    get: createSend('get'),
    post: createSend('post'),
    put: createSend('put'),
    patch: createSend('patch'),
    delete: createSend('delete'),
  };
}

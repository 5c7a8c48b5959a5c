import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import type { DownloadedFile } from '@/device/device';

import { convertAxiosError } from './api-error';
import type { paths } from './schema';

const FILE_TRANSFER_TIMEOUT_MS = 120_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends undefined ? never : P;
}[keyof paths];

type Json<Content> = Content extends { content: { 'application/json': infer Value } } ? Value : void;

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters } ? Parameters : never;

type RequestOptions<Operation> = ParametersOf<Operation> &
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

interface UploadOptions {
  /** Sent as the multipart field `file`. */
  file: Blob;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** The OpenAPI file types each path's `path`, `query`, `header`, `body` and response. Failures are `ApiError`s. */
export type ApiClient = { [M in Method]: Send<M> } & {
  upload<P extends PathWith<'post'>>(
    path: P,
    options: ParametersOf<paths[P]['post']> & UploadOptions,
  ): Promise<ResponseBody<paths[P]['post']>>;
  download<P extends PathWith<'get'>>(
    path: P,
    options: ParametersOf<paths[P]['get']>,
  ): Promise<DownloadedFile>;
};

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

function readDownloadedFile({ data, headers }: AxiosResponse<ArrayBuffer>): DownloadedFile {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(headers['content-disposition'] ?? '')?.[1];
  return {
    name: decodeURIComponent(encodedName ?? 'download'),
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data),
  };
}

/** A refused download has a JSON body, which arrives as bytes like a file would. */
function decodeErrorBody(data: ArrayBuffer, headers: AxiosResponse['headers']): unknown {
  return headers['content-type'] === 'application/json' ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function createApiClient(http: AxiosInstance): ApiClient {
  async function sendRequest(
    template: string,
    options: UntypedOptions,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const startedAt = Date.now();
    try {
      return await http.request({
        url: template.replace(/{(\w+)}/g, (_match, name: string) =>
          encodeURIComponent(options.path?.[name] ?? ''),
        ),
        params: options.query,
        paramsSerializer: { indexes: null },
        headers: options.header,
        data: options.body,
        transitional: { clarifyTimeoutError: true },
        ...config,
      });
    } catch (error) {
      throw convertAxiosError(error, Date.now() - startedAt);
    }
  }

  function createSend<M extends Method>(method: M): Send<M> {
    const send = async (template: string, options: UntypedOptions = {}): Promise<unknown> =>
      (await sendRequest(template, options, { method })).data;
    return send as Send<M>;
  }

  async function uploadFile(template: string, options: UntypedOptions & UploadOptions): Promise<unknown> {
    const data = new FormData();
    data.append('file', options.file);
    const response = await sendRequest(template, options, {
      method: 'post',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => options.onProgress?.(progress),
    });
    return response.data;
  }

  async function downloadFile(template: string, options: UntypedOptions): Promise<DownloadedFile> {
    const response = await sendRequest(template, options, {
      responseType: 'arraybuffer',
      transformResponse: decodeErrorBody,
      timeout: FILE_TRANSFER_TIMEOUT_MS,
    });
    return readDownloadedFile(response);
  }

  return {
    get: createSend('get'),
    post: createSend('post'),
    put: createSend('put'),
    patch: createSend('patch'),
    delete: createSend('delete'),
    upload: uploadFile as ApiClient['upload'],
    download: downloadFile as ApiClient['download'],
  };
}

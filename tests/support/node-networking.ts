/** React Native's native networking module on node:http, so that its own XMLHttpRequest makes real requests. */
import { EventEmitter } from 'node:events';
import http from 'node:http';

const emitter = new EventEmitter().setMaxListeners(0);
const cancelById = new Map();
let lastRequestId = 0;

const NO_FAULTS = {
  /** Matching requests time out on the phone as soon as the server has answered them. */
  isResponseLost: (_method, _url) => false,
  /** Matching requests reach the server, and then stay pending. */
  isResponseWithheld: (_method, _url) => false,
  /** Matching requests fail with a network error before they are sent. */
  isConnectionReset: (_method, _url) => false,
};

/** Only a fault times a request out, so a slow machine cannot. */
export const faults = { ...NO_FAULTS };

/** The timeout that the app had set on each request whose response was lost. */
export const expiredTimeoutsMs: number[] = [];

export function resetFaults() {
  Object.assign(faults, NO_FAULTS);
  expiredTimeoutsMs.length = 0;
}

const BOUNDARY = 'test-boundary';

/** A file part's `uri` is a data URI. */
function encodeMultipart(formData) {
  const chunks = formData
    .getParts()
    .flatMap(({ headers, uri, string }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      uri ? Buffer.from(uri.split(',')[1], 'base64') : string,
      '\r\n',
    ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

function abortRequest(requestId) {
  cancelById.get(requestId)?.();
  cancelById.delete(requestId);
}

/** A response that arrives after its test file has ended would run code in a torn-down environment. */
export function abortAllRequests() {
  for (const requestId of cancelById.keys()) abortRequest(requestId);
}

function sendRequest(method, _name, url, headers, body, responseType, isIncremental, timeoutMs, onCreated) {
  const requestId = ++lastRequestId;
  const request = http.request(url, { method, headers });
  if (body?.getParts) request.setHeader('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
  cancelById.set(requestId, () => request.destroy());

  function complete(errorMessage, isTimeout = false) {
    if (!cancelById.has(requestId)) return;
    abortRequest(requestId);
    emitter.emit('didCompleteNetworkResponse', [requestId, errorMessage, isTimeout]);
  }

  request.on('error', (error) => complete(error.message));
  request.on('response', (response) => {
    response.on('error', (error) => complete(error.message));
    if (faults.isResponseWithheld(method, url)) return;
    if (faults.isResponseLost(method, url)) {
      expiredTimeoutsMs.push(timeoutMs);
      return complete('The request timed out.', true);
    }
    let text = '';
    emitter.emit('didReceiveNetworkResponse', [requestId, response.statusCode, response.headers, url]);
    response.setEncoding(responseType === 'base64' ? 'base64' : 'utf8').on('data', (chunk) => {
      text += chunk;
      if (isIncremental)
        emitter.emit('didReceiveNetworkIncrementalData', [requestId, chunk, text.length, -1]);
    });
    response.on('end', () => {
      if (!isIncremental) emitter.emit('didReceiveNetworkData', [requestId, text]);
      complete(null);
    });
  });
  onCreated(requestId);
  if (faults.isConnectionReset(method, url)) return void request.destroy(new Error('ECONNRESET'));
  request.end(body?.getParts ? encodeMultipart(body) : (body ?? undefined));
}

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

export default { sendRequest, abortRequest, addListener };

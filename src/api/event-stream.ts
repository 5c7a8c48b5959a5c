import EventSource from 'react-native-sse';

import { getApiUrl, getRequestHeaders } from './client';
import type { StreamMessage, Topic } from './schema';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 20 s. */
const IDLE_TIMEOUT_MS = 50_000;

interface StreamHandlers {
  /** Events are not replayed, so anything may have changed before this call. */
  onConnect(): void;
  onTopics(topics: Topic[]): void;
  /** The server refused the token. */
  onUnauthorized(): void;
}

/** Connects to GET /events and reconnects with backoff, until the returned function is called. */
export function openEventStream({ onConnect, onTopics, onUnauthorized }: StreamHandlers): () => void {
  let source: EventSource | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function disconnect(): void {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    // The jitter spreads out the reconnections that follow a server restart.
    timer = setTimeout(connect, reconnectDelayMs * (1 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function connect(): void {
    let isConnected = false;
    source = new EventSource(getApiUrl('/events'), {
      headers: getRequestHeaders(),
      timeoutBeforeConnection: 0,
      pollingInterval: MIN_RECONNECT_DELAY_MS,
      lineEndingCharacter: '\r\n',
    });
    restartIdleTimer();
    // After dispatching an error, the library can start a timer of its own. Closing afterwards cancels it.
    source.addEventListener('error', (event) => {
      queueMicrotask(scheduleReconnect);
      if (event.type === 'error' && event.xhrStatus === 401) onUnauthorized();
    });
    // The library itself reopens a stream that the server ended.
    source.addEventListener('open', () => (isConnected = false));
    source.addEventListener('message', ({ data }) => {
      restartIdleTimer();
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      if (!isConnected) onConnect();
      isConnected = true;
      if (data) onTopics((JSON.parse(data) as StreamMessage).topics);
    });
  }

  connect();
  return disconnect;
}

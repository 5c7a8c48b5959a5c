import { AxiosError } from 'axios';

import { convertAxiosError } from './api-error';

test.each([
  [15_020, 'timeout'],
  [300, 'network'],
])('a network error after %d ms of a 15,000 ms limit has the kind %s', (elapsedMs, kind) => {
  const error = new AxiosError('Network Error', 'ERR_NETWORK', { timeout: 15_000 });

  expect(convertAxiosError(error, elapsedMs)).toMatchObject({ kind });
});

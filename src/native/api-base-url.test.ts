import { resolveApiBaseUrl } from './api-base-url';

test('in development the API is on the machine that runs Metro', () => {
  expect(resolveApiBaseUrl(undefined, 'laptop.example:8081')).toBe('http://laptop.example:8000');
});

test('in development a configured address takes precedence', () => {
  expect(resolveApiBaseUrl('http://staging.example', 'laptop.example:8081')).toBe('http://staging.example');
});

test('a release build uses its https address', () => {
  expect(resolveApiBaseUrl('https://api.example', undefined)).toBe('https://api.example');
});

test.each([undefined, 'http://api.example'])('a release build refuses the address %s', (configuredUrl) => {
  expect(() => resolveApiBaseUrl(configuredUrl, undefined)).toThrow('requires an https API_BASE_URL');
});

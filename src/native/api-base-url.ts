import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** `hostUri` is the development machine's address, and is set only while Metro serves the app. */
export function resolveApiBaseUrl(configuredUrl: string | undefined, hostUri: string | undefined): string {
  if (hostUri) return configuredUrl ?? `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
  if (configuredUrl?.startsWith('https://')) return configuredUrl;
  throw new Error(`A release build requires an https API_BASE_URL, got ${configuredUrl}`);
}

export function getApiBaseUrl(): string {
  return resolveApiBaseUrl(Constants.expoConfig?.extra?.apiBaseUrl, Constants.expoConfig?.hostUri);
}

export function validateApiUrl(apiUrl: unknown, { requiresHttps }: { requiresHttps: boolean }): string {
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('API_URL was not set when the app was built');
  }
  if (requiresHttps && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL=${apiUrl} must use HTTPS in a release build`);
  }
  return apiUrl;
}

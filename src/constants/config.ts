export const REQUEST_TIMEOUT_MS = 10_000;

/** Expo inlines EXPO_PUBLIC_API_URL when it builds the bundle. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== "string") throw new Error("EXPO_PUBLIC_API_URL was not set for this build");
  return apiUrl;
}

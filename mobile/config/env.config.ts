/** The backend's origin. Expo inlines the variable at build time, and app.config.ts refuses to build without it. */
export const API_URL = String(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, '')

export const REQUEST_TIMEOUT_MS = 15_000

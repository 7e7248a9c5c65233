/** The server that serves the web app is its API, except under Expo's development server. */
export const apiRoot: string = process.env.EXPO_PUBLIC_API_URL ?? `${window.location.origin}/api`;

import Constants from 'expo-constants';

// Under `npm run phone` the server is on the computer that serves the app's code.
function besideExpo() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const port = process.env.EXPO_PUBLIC_API_PORT;
  return host && port ? `http://${host}:${port}` : undefined;
}

/** A build with none asks for its server. */
export const builtInServer = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || besideExpo();

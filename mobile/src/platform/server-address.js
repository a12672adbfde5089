import Constants from 'expo-constants';

// Under `npm run phone` the server is on the computer that serves the app's code.
const besideExpo = () =>
  `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${process.env.EXPO_PUBLIC_API_PORT}`;

export const serverUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || besideExpo();

// Drives the whole app on its iOS and Android code paths, against a real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteItemAsync } from 'expo-secure-store';
import { PASSWORD } from '#testing/company.js';
import { App } from '@/App';

configure({ asyncUtilTimeout: 20_000 });

export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL;

export const tap = async (label) =>
  void fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
export const tapText = async (text) => void fireEvent.press(await screen.findByText(text));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens the app on a phone with nothing stored, and signs in. */
export async function signIn({ member }) {
  // A real server answers when it will, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await Promise.all([AsyncStorage.clear(), deleteItemAsync('token')]);
  render(<App />);
  await type('Email', member.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await screen.findByLabelText('Find a guest');
}

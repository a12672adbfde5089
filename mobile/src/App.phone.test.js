// The whole app on its iOS and Android code paths, against a real server.
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import androidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { PASSWORD, signUp } from '#testing/company.js';
import { App } from './App';

configure({ asyncUtilTimeout: 20_000 });

const tap = async (label) => void fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
const tapText = async (text) => fireEvent.press(await screen.findByText(text));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const allowCamera = (granted) =>
  useCameraPermissions.mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()]);

let owner, trip, booking;

beforeEach(async () => {
  // A real server answers when it will, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await Promise.all([AsyncStorage.clear(), deleteItemAsync('token')]);
  owner = await signUp(process.env.EXPO_PUBLIC_API_URL);
  trip = await owner.addTrip();
  booking = await owner.book(trip, 8, { guestPhone: '+44 (0)7700 900123, room 12' });

  render(<App />);
  await type('Email', owner.member.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await screen.findByText('8/10');
});

async function openManifest() {
  await tapText('Reef snorkel');
  await tapText('Manifest');
}

test('signing in puts the token in the keychain and nowhere else', async () => {
  const token = await getItemAsync('token');
  expect(token).toHaveLength(43);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('a booking is refused when too large, and saved when it fits', async () => {
  await openManifest();
  await tap('Add booking');
  await type('Lead guest', 'Bo Lind');
  await type('Party size', '3');
  await tap('Save');
  await screen.findByText('Boat full — choose another boat');
  await tap('Lower Party size');
  await tap('Save');
  await screen.findByLabelText('Check in Bo Lind');
  await waitFor(async () => expect((await owner.reload(trip)).seatsBooked).toBe(10));
});

test('a scan checks the party in, with a sound and a vibration', async () => {
  allowCamera(true);
  await tapText('Scan');
  const camera = (await screen.findByTestId('viewfinder')).findByType('CameraView');
  for (let frame = 0; frame < 3; frame++)
    fireEvent(camera, 'barcodeScanned', { data: booking.ticketCode });
  await screen.findByTestId('verdict-green');
  await waitFor(async () =>
    expect((await owner.call(`GET /bookings/${booking.id}`)).guestsAboard).toBe(8),
  );
  expect(notificationAsync.mock.calls).toEqual([['success']]);
  expect(createAudioPlayer.mock.results.map(({ value }) => value.play.mock.calls.length)).toEqual([
    1, 0, 0,
  ]);
});

test('a denied camera leads to the system settings', async () => {
  allowCamera(false);
  await tapText('Scan');
  await tap('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('a fault in one screen leaves the others working', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  useCameraPermissions.mockImplementation(() => {
    throw new Error('The camera module is broken');
  });
  await tapText('Scan');
  await screen.findByText('This screen could not be shown');
  complaints.mockRestore();
  await tap('Go back');
  await openManifest();
  expect(await screen.findByLabelText('Check in Ana Díaz')).toBeOnTheScreen();
});

test('the system’s picker sets the company’s time', async () => {
  const timestamp = Date.parse('2020-01-01T15:45:00Z');
  androidTimeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
  await tap('Add departure');
  await tap('Time');
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
  expect(await screen.findByText('Back at 17:45')).toBeOnTheScreen();
});

test('a manifest reaches the dialler and the share sheet, and sign-out deletes the export', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openManifest();
  for (const label of ['More for Ana Díaz', 'Call Ana Díaz', 'Share as text', 'Export CSV'])
    await tap(label);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(openURL).toHaveBeenCalledWith('tel:+447700900123');
  expect(share.mock.calls[0][0].message).toContain('Ana Díaz (8)');
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(await file.text()).toContain('"Ana Díaz",8');

  await tap('Back');
  await tapText('Settings');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await waitFor(() => expect(file.exists).toBe(false));
  expect(await getItemAsync('token')).toBeNull();
});

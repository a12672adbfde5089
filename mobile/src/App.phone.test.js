import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import androidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import androidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { signUp } from '#testing/company.js';
import { SERVER_URL, signIn, tap, tapText, type } from '../testing/app';

let owner, trip;

beforeEach(async () => {
  owner = await signUp(SERVER_URL);
  trip = await owner.addTrip();
  await owner.book(trip, 8);
  await signIn(owner);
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

/** Opens the system's picker, lets `meanwhile` happen, and then picks. */
async function pick(label, androidDialog, instant, meanwhile) {
  const timestamp = Date.parse(instant);
  let answer;
  androidDialog.open.mockClear().mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await tap(label);
  await meanwhile?.();
  if (Platform.OS === 'ios')
    return fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
  // A second call would put the open dialog back to the form's value.
  expect(androidDialog.open).toHaveBeenCalledTimes(1);
  answer({ action: `${label.toLowerCase()}SetAction`, timestamp });
}

test('the system’s pickers set the company’s date and time, and outlast a redraw', async () => {
  await tap('Add departure');
  await pick('Date', androidDateDialog, '2031-03-04T12:00:00Z');
  expect(await screen.findByText('Tue 4 Mar 2031')).toBeOnTheScreen();
  await pick('Time', androidTimeDialog, '2020-01-01T15:45:00Z', async () => {
    await owner.addBoat({ name: 'Newcomer' });
    await screen.findByText(/Newcomer/);
  });
  expect(await screen.findByText('Back at 17:45')).toBeOnTheScreen();
});

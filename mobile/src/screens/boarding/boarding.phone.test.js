// Boarding's use of the phone's own parts, on the iOS and Android code paths.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { useCameraPermissions } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, DeviceEventEmitter, KeyboardAvoidingView, Platform, Share } from 'react-native';
import { create } from 'zustand';
import { signUp } from '#testing/company.js';
import { SERVER_URL, signIn, tap, tapText, type } from '../../../testing/app';

const GRANTED = { status: 'granted', granted: true };
const denied = (canAskAgain) => ({ status: 'denied', granted: false, canAskAgain });

/** The system's side of the permission. The app learns of it only by asking or rechecking. */
function cameraPermission(first, answers = []) {
  const useKnown = create(() => first);
  const system = { permission: first };
  const recheck = () => useKnown.setState(system.permission, true);
  system.prompt = jest.fn(() => {
    system.permission = answers.shift();
    recheck();
  });
  useCameraPermissions.mockImplementation(function usePermission() {
    return [useKnown(), system.prompt, recheck];
  });
  return system;
}

const camera = async () => (await screen.findByTestId('viewfinder')).findByType('CameraView');

let owner, booking;

beforeEach(async () => {
  owner = await signUp(SERVER_URL);
  booking = await owner.book(await owner.addTrip(), 8, {
    guestPhone: '+44 (0)7700 900123, room 12',
  });
  await signIn(owner);
  await screen.findByText('8/10');
});

test('the camera is asked for once, and after a refusal through the system’s settings', async () => {
  const system = cameraPermission({ status: 'undetermined' }, [denied(true), denied(false)]);
  await tapText('Scan');
  await screen.findByText('The camera is blocked');
  expect(system.prompt).toHaveBeenCalledTimes(1);
  await tap('Allow the camera');
  await waitFor(() => expect(screen.queryByLabelText('Allow the camera')).toBeNull());
  await tap('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());

  system.permission = GRANTED;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  expect(await camera()).toHaveProp('enableTorch', false);
  await tap('Turn the torch on');
  await screen.findByLabelText('Turn the torch off');
  expect(await camera()).toHaveProp('enableTorch', true);
  expect(await camera()).not.toHaveProp('autofocus');
});

test('each verdict has its own sound and vibration, and the search stays above the keyboard', async () => {
  cameraPermission(GRANTED);
  await tapText('Scan');
  for (let frame = 0; frame < 3; frame++)
    fireEvent(await camera(), 'barcodeScanned', { data: booking.ticketCode });
  await screen.findByTestId('verdict-green');
  await waitFor(async () =>
    expect((await owner.call(`GET /bookings/${booking.id}`)).guestsAboard).toBe(8),
  );
  fireEvent(await camera(), 'barcodeScanned', { data: 'a poster on the jetty' });
  await screen.findByTestId('verdict-red');

  const page = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) => within(view).queryByLabelText('Name or ticket code'))
    .findByType('View');
  fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 750 } } });
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 344 },
  });
  await waitFor(() => expect(page).toHaveStyle({ paddingBottom: 250 }));
  await type('Name or ticket code', 'diaz');
  fireEvent.press(await screen.findByTestId('guest-hit'));
  await screen.findByTestId('verdict-amber');

  expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'error', 'warning']);
  expect(createAudioPlayer.mock.results.map(({ value }) => value.play.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('a manifest reaches the dialler, the printer and the share sheet, and sign-out deletes its files', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  printAsync.mockRejectedValue(
    Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed');
    file.write(html);
    return file;
  });

  await tapText('Reef snorkel');
  for (const label of [
    'More for Ana Díaz',
    'Call Ana Díaz',
    'Close',
    'Passenger list',
    'Share',
    'Print',
    'PDF',
    'CSV',
  ])
    await tap(label);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(openURL).toHaveBeenCalledWith('tel:+447700900123');
  expect(share.mock.calls[0][0].message).toContain('Ana Díaz (8)');
  expect(printAsync.mock.calls[0][0].html).toContain('Ana Díaz');
  const files = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(files.map(({ name }) => name).sort()).toEqual(
    ['csv', 'pdf'].map((ending) => `passengers-${owner.today}-0900-boat-a.${ending}`),
  );
  for (const file of files) expect(await file.text()).toContain('Ana Díaz');

  await tap('Back');
  await tap('Back');
  await tapText('Settings');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  expect(screen.queryByText('Closed')).toBeNull();
  await tap('Sign out');
  await waitFor(() => expect(files.map(({ exists }) => exists)).toEqual([false, false]));
});

// The dialler, the messages app and the share sheet, on the iOS and Android code paths.
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { signUp } from '#testing/company.js';
import { dial } from '@/platform/phone-call';
import { SERVER_URL, signIn, tap, tapText } from '../../../testing/app';

test.each([
  ['+44 (0)7700 900123, room 12', 'tel:+447700900123'],
  ['\u202a(555) 010‑0199\u202c', 'tel:5550100199'],
  ['+٢٠ ١٠٠ ١٢٣', 'tel:+20100123'],
])('%s is dialled as %s', (phone, address) => {
  dial(phone);
  expect(openURL).toHaveBeenLastCalledWith(address);
});

test('a guest to tell is called, texted, written to and ticked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const owner = await signUp(SERVER_URL);
  const trip = await owner.addTrip();
  const { ticketCode } = await owner.book(trip, 2, { guestPhone: '07700 900123' });
  await owner.call(`POST /departures/${trip.id}/postpone`, {
    date: trip.date,
    time: '11:00',
    reason: 'weather',
  });
  await signIn(owner);
  await tapText('1 party to tell');

  await tap('Call Ana Díaz');
  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith('tel:07700900123'));
  await tap('Text Ana Díaz');
  await tap('Share with Ana Díaz');
  await waitFor(() => expect(share).toHaveBeenCalled());
  const { message } = share.mock.calls[0][0];
  expect(message).toMatch(new RegExp(`postponed.*11:00.*/t/${ticketCode}$`));
  expect(openURL).toHaveBeenLastCalledWith(`sms:07700900123?&body=${encodeURIComponent(message)}`);

  await tap('Told Ana Díaz');
  await screen.findByText('Everyone has been told');
  await waitFor(async () => expect((await owner.call('GET /guests-to-tell')).untold).toBe(0));
});

import { once } from 'node:events';
import http from 'node:http';
import { afterAll, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { newEmail, PASSWORD, signUp } from '#testing/company.js';
import { App } from '@/App';
import { device } from '@/hooks/device';
import { SERVER_URL, tap, type } from '../../../../testing/app';

jest.mock('@/platform/server-address', () => ({}));

// Another operator's server, which notes all that it is sent.
const heard = [];
const other = http.createServer(({ method, url, headers }, res) => {
  heard.push([method, url, headers.authorization]);
  res.setHeader('Server-Time', Date.now()).end(JSON.stringify({ product: other.product }));
});
afterAll(() => void other.close());

test('a build with no address joins by QR code, and keeps each server’s work to that server', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  await once(other.listen(0, '127.0.0.1'), 'listening');
  const otherUrl = `http://127.0.0.1:${other.address().port}`;
  const owner = await signUp(SERVER_URL);
  const { code } = await owner.call('POST /invite-codes', { role: 'deckhand' });

  render(<App />);
  await type('Server address', otherUrl);
  await tap('Connect');
  await screen.findByText(/^No Boat Tours server answers at/);

  await tap('Scan a QR code');
  await screen.findByTestId('viewfinder');
  const data = `${SERVER_URL}/app/join?code=${code}`;
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  await screen.findByText('Join your crew');
  await type('Your name', 'Dee');
  await type('Email', newEmail());
  await type('Password', PASSWORD);
  await tap('Join');
  await screen.findByLabelText('Find a guest');

  screen.unmount();
  render(<App />);
  await screen.findByLabelText('Find a guest');

  const { fetch } = globalThis;
  const outage = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, request) =>
      url.startsWith(`${SERVER_URL}/`) ? Promise.reject(new TypeError()) : fetch(url, request),
    );
  const { workspace, identity } = device.state.getState();
  const args = { memberId: identity.member.id, weekdays: [2] };
  await workspace.submit({ kind: 'weeklyDaysOff', args });
  await device.signOut();

  async function changeServer(from, to) {
    await tap(`Not ${from}?`);
    await type('Server address', to);
    await tap('Connect');
    await screen.findByLabelText(`Not ${to}?`);
  }
  other.product = 'boat-tours';
  await changeServer(SERVER_URL, otherUrl);
  outage.mockRestore();
  await changeServer(otherUrl, SERVER_URL);

  await waitFor(async () =>
    expect(await owner.call('GET /members')).toMatchObject([{ weeklyDaysOff: [2] }, {}]),
  );
  expect(heard).toEqual(heard.map(() => ['GET', '/server', undefined]));
});

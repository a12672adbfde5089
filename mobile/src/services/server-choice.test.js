import { expect, test } from 'vitest';
import { readServerAddress } from './server-choice';

test.each([
  [' Tours.Example.com ', { serverUrl: 'https://tours.example.com' }],
  ['HTTPS://tours.example.com:443/app/', { serverUrl: 'https://tours.example.com' }],
  ['tours.example.com:8443', { serverUrl: 'https://tours.example.com:8443' }],
  ['http://192.0.2.7:3000', { serverUrl: 'http://192.0.2.7:3000' }],
  [
    'https://a.example/app/join?code=ABC234',
    { serverUrl: 'https://a.example', inviteCode: 'ABC234' },
  ],
  ['owner@example.com', undefined],
  ['K7M2P9Q4R8S3T6VW', undefined],
  ['ftp://a.example', undefined],
  ['two words.example', undefined],
  ['', undefined],
])('%j is read as %j', (typed, expected) => expect(readServerAddress(typed)).toEqual(expected));

import { expect, test } from 'vitest';
import { addressInput } from '@/src/services/address';

test.each([
  ['Dairy.Example.com', 'https://dairy.example.com'],
  [' https://dairy.example.com:443/app/?from=sms ', 'https://dairy.example.com'],
  ['example.com/dairy/', 'https://example.com/dairy'],
  ['app', 'https://app'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['HTTP://office.local/app', 'http://office.local'],
])('the address %s is %s', (address, expected) => {
  expect(addressInput.parse({ address })).toEqual({ address: expected });
});

test.each(['my dairy', 'ftp://example.com', 'https://', 'asha@example.com', 'example.com:99999'])(
  '%s is no address',
  (address) => {
    expect(addressInput.safeParse({ address }).error.issues).toMatchObject([
      { path: ['address'], message: expect.stringContaining('Give an address') },
    ]);
  },
);

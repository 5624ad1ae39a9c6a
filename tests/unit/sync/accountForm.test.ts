import { readAccountForm } from '@/lib/sync/accountForm';
import { readServerAddress } from '@/lib/sync/serverAddress';

test.each([
  [' Logbook.Example.test ', 'https://logbook.example.test'],
  ['HTTPS://logbook.example.test:443/?x=1#y', 'https://logbook.example.test'],
  ['example.test:8443/logbook//', 'https://example.test:8443/logbook'],
  ['localhost:8787', 'http://localhost:8787'],
  ['http://127.0.0.1:8787/', 'http://127.0.0.1:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['https://localhost', 'https://localhost'],
])('the address %s is read as %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test.each([
  ['http://logbook.example.test', 'Use https'],
  ['http://localhost.example.test', 'Use https'],
  ['http://127.0.0.1.example.test', 'Use https'],
  ['http://localhost@example.test', 'Use https'],
  ['engineer@example.test', 'Enter an address'],
  ['ftp://example.test', 'Enter an address'],
  ['my server', 'Enter an address'],
  [' ', 'Enter the address'],
])('the address %s is refused', (typed, message) => {
  expect(() => readServerAddress(typed)).toThrow(message);
});

test('the form names every field at fault, and leaves a password as it was typed', () => {
  const faults = {
    server: expect.any(String),
    email: expect.any(String),
    password: 'Use 8 to 256 characters',
  };
  expect(() => readAccountForm({ server: '', email: 'nobody', password: 'short' }, true)).toThrow(
    expect.objectContaining({ fields: faults }),
  );
  const form = { server: 'example.test', email: ' Engineer@Example.test ', password: ' Short ' };
  expect(readAccountForm(form, false)).toMatchObject({ email: 'engineer@example.test', password: ' Short ' });
});

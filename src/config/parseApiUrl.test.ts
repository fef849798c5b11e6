import { parseApiUrl } from './parseApiUrl';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://example.com/api/ ', 'https://example.com/api'],
  ['http://localhost:8000', 'http://localhost:8000'],
])('parses %j as %s', (setting, expectedUrl) => {
  expect(parseApiUrl(setting)).toBe(expectedUrl);
});

it.each([undefined, '', 'api.example.com', 'https://', 'https://example.com?a=1'])(
  'names the setting when it is %j',
  (setting) => {
    expect(() => parseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL');
  }
);

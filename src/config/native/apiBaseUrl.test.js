import Config from 'react-native-config';
import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({}));

test('returns the API_BASE_URL of the build', () => {
  Config.API_BASE_URL = 'https://tradehall.example.org';

  expect(getApiBaseUrl()).toBe('https://tradehall.example.org');
});

test('throws an error that names API_BASE_URL if the build has none', () => {
  Config.API_BASE_URL = undefined;

  expect(getApiBaseUrl).toThrow('API_BASE_URL is not set');
});

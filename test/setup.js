// Runs before each app test file, on both platforms.
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { PHONE_SIZE, resizeWindow } from './support/interactions';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

let consoleMessages;

beforeEach(() => {
  resizeWindow(PHONE_SIZE);
  consoleMessages = [];
  const recordMessage = (...args) => consoleMessages.push(format(...args));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});

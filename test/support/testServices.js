// The app's services without any screen, on the device and server of testApp.js.
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters, storeSession } from './testApp';

/** Starts the services as a launch does, signed in as `accountName` if given. */
export async function launchServices(accountName) {
  if (accountName) {
    await storeSession(accountName);
  }
  const services = createAppServices(deviceAdapters);
  await services.sessionService.restoreSession();
  return { ...services, getSession: services.sessionService.store.getState };
}

/** Moves the wall clock without running any timer, as time in the background does. */
export function advanceClockMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
}

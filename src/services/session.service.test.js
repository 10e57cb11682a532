import { waitFor } from '@testing-library/react-native';
import { accounts, deviceAdapters, mockServer, storeSession } from '../../test/support/testApp';
import { advanceClockMinutes, launchServices } from '../../test/support/testServices';

const CACHE_ENTRY = { queryKey: ['reports'], data: ['Local 214'], updatedAt: 1 };

const listStoredKeys = () => [...deviceAdapters.keyValueStore.valueByKey.keys()].sort();
const waitForRevocation = () => waitFor(() => expect(mockServer.store.sessions).toEqual([]));

describe('launch', () => {
  test.each([
    [29, { status: 'signedIn' }],
    [31, { status: 'signedOut', signOutReason: 'idle' }],
    [-31, { status: 'signedOut', signOutReason: 'idle' }],
  ])('%i minutes after the last activity gives %j', async (minuteCount, expectedSession) => {
    await storeSession('officer');
    advanceClockMinutes(minuteCount);

    const { getSession } = await launchServices();

    expect(getSession()).toMatchObject(expectedSession);
  });

  test('measures the idle time from the last activity, not from sign-in', async () => {
    const { sessionService } = await launchServices('officer');
    advanceClockMinutes(20);
    sessionService.recordActivity();
    advanceClockMinutes(20);

    const { getSession } = await launchServices();

    expect(getSession().status).toBe('signedIn');
  });

  test('revokes and clears tokens that have no profile', async () => {
    await deviceAdapters.tokenStore.saveTokens(mockServer.createSession('officer'));

    const { getSession } = await launchServices();

    expect(getSession()).toMatchObject({ status: 'signedOut', signOutReason: null });
    expect(await deviceAdapters.tokenStore.loadTokens()).toBeNull();
    await waitForRevocation();
  });

  test('deletes the profile and offline data when the tokens are unreadable', async () => {
    await (await launchServices('officer')).getSession().offlineCache.saveEntry(CACHE_ENTRY);
    jest.spyOn(deviceAdapters.tokenStore, 'loadTokens').mockResolvedValue(null);

    const { getSession } = await launchServices();

    expect(getSession().status).toBe('signedOut');
    expect(listStoredKeys()).toEqual(['lastActivityAt', 'lastUser']);
  });
});

test('signs in on a device whose storage is full', async () => {
  const { sessionService, getSession } = await launchServices();
  jest.spyOn(deviceAdapters.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await sessionService.signIn(accounts.officer);

  expect(getSession().status).toBe('signedIn');
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { sessionService } = await launchServices('officer');
    expect(mockServer.store.sessions).toHaveLength(1);

    await sessionService.signOut('requested');

    await waitForRevocation();
  });

  test('deletes the tokens, profile and offline data without a network', async () => {
    const { sessionService, connectivityStore, getSession } = await launchServices('officer');
    await getSession().offlineCache.saveEntry(CACHE_ENTRY);
    connectivityStore.updateState({ isConnected: false });

    await sessionService.signOut('requested');

    expect(await deviceAdapters.tokenStore.loadTokens()).toBeNull();
    expect(listStoredKeys()).toEqual(['lastActivityAt', 'lastUser']);
  });
});

describe('updateProfile', () => {
  test('stores the profile for the next launch', async () => {
    const { sessionService, getSession } = await launchServices('officer');

    await sessionService.updateProfile({ ...getSession().profile, role: 'staff' });

    expect((await launchServices()).getSession().profile.role).toBe('staff');
  });

  test('deletes the offline data of the previous affiliate', async () => {
    const { sessionService, getSession } = await launchServices('officer');
    await getSession().offlineCache.saveEntry(CACHE_ENTRY);
    const { affiliateId } = mockServer.getUser('otherOfficer');

    await sessionService.updateProfile({ ...getSession().profile, affiliateId });

    expect(await getSession().offlineCache.loadEntries()).toEqual([]);
  });

  test('ignores another user’s profile', async () => {
    const { sessionService, getSession } = await launchServices('staff');

    await sessionService.updateProfile(mockServer.createSession('admin').profile);

    expect(getSession().profile.role).toBe('staff');
  });
});

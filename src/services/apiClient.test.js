import { mockServer } from '../../test/support/testApp';
import { launchServices } from '../../test/support/testServices';

let services;
let apiClient;

const fetchProfile = config => apiClient.fetchBody({ url: '/profile', ...config });
const countRequests = path => mockServer.requests.filter(request => request.path === path).length;

beforeEach(async () => {
  services = await launchServices('officer');
  apiClient = services.getSession().apiClient;
});

describe('with an expired access token', () => {
  beforeEach(() => {
    mockServer.expireAccessTokens();
  });

  test('five parallel requests cause one refresh', async () => {
    const profiles = await Promise.all(Array.from({ length: 5 }, () => fetchProfile()));

    expect(profiles.map(profile => profile.fullName)).toEqual(Array(5).fill('Dana Walsh'));
    expect(countRequests('/auth/refresh')).toBe(1);
  });

  test('a file download refreshes too', async () => {
    await fetchProfile({ responseType: 'arraybuffer' });

    expect(countRequests('/auth/refresh')).toBe(1);
  });

  test('the next launch uses the refreshed token', async () => {
    await fetchProfile();

    apiClient = (await launchServices()).getSession().apiClient;
    await fetchProfile();

    expect(countRequests('/auth/refresh')).toBe(1);
  });

  test.each([
    [
      'a lost response',
      (req, res, next) => {
        req.socket.destroy();
        next();
      },
    ],
    ['a dropped connection', req => req.socket.destroy()],
    ['status 500', (req, res) => res.sendStatus(500)],
    ['a proxy’s 401', (req, res) => res.sendStatus(401)],
    ['a 200 that is not a session', (req, res) => res.json({})],
  ])('the session survives a refresh that ends in %s', async (description, failRequest) => {
    const handler = jest.fn((req, res, next) => next()).mockImplementationOnce(failRequest);
    mockServer.stubRoute('POST', '/auth/refresh', handler);

    await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });

    await expect(fetchProfile()).resolves.toMatchObject({ fullName: 'Dana Walsh' });
  });
});

test('a deactivation signs out with the reason inactive', async () => {
  mockServer.getUser('officer').active = false;

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'inactive', status: 401 });

  expect(services.getSession()).toMatchObject({ status: 'signedOut', signOutReason: 'inactive' });
});

test('a second 401 causes no second refresh', async () => {
  mockServer.stubRoute('GET', '/profile', (req, res) =>
    res.status(401).json({ code: 'unauthenticated' }),
  );

  await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });

  expect(countRequests('/auth/refresh')).toBe(1);
});

test('sends no request after sign-out', async () => {
  await services.sessionService.signOut('requested');

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(countRequests('/profile')).toBe(0);
});

test('discards a response that arrives after sign-out', async () => {
  mockServer.stubRoute('GET', '/profile', async (req, res) => {
    await services.sessionService.signOut('requested');
    res.json({ fullName: 'Dana Walsh' });
  });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
});

import { FlatList, Linking } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import {
  pressButton,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import {
  launchApp,
  mockServer,
  relaunchApp,
  setConnected,
  storeSession,
} from '../../../test/support/testApp';
import { OfficerUpdateFormScreen } from '../officerUpdates/OfficerUpdateFormScreen';

const SEARCH_LABEL = 'Number, name or officer';

async function openDirectory(accountName = 'officer') {
  await launchApp(accountName);
  await pressButton('Directory');
  await screen.findByText(/^Last updated/);
}

async function openAffiliate(label, accountName) {
  await openDirectory(accountName);
  await pressButton(label);
}

function listAffiliateLabels() {
  return screen.queryAllByText(/^(Local|Council) \d+$/).map(text => text.props.children);
}

function getListInstance() {
  return screen.UNSAFE_getByType(FlatList).instance;
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());
}

describe('list', () => {
  test('is in natural number order', async () => {
    await openDirectory();

    expect(listAffiliateLabels()).toEqual(['Council 3', 'Local 88', 'Local 214']);
  });

  test.each([
    ['Locals', ['Local 88', 'Local 214']],
    ['Councils', ['Council 3']],
  ])('the filter %s shows %j', async (filterLabel, expectedLabels) => {
    await openDirectory();

    await pressButton(filterLabel, 'radio');

    expect(listAffiliateLabels()).toEqual(expectedLabels);
  });

  test('finds "local 214" without a connection', async () => {
    await openDirectory();
    setConnected(false);

    await typeText(SEARCH_LABEL, 'local 214');

    expect(listAffiliateLabels()).toEqual(['Local 214']);
  });

  test('shows the matching officer in the row', async () => {
    await openDirectory();

    await typeText(SEARCH_LABEL, 'novak');

    expect(screen.getByRole('button', { name: 'Local 88' })).toHaveTextContent(
      /Irene Novak · President/,
    );
  });

  test('says when no affiliate matches', async () => {
    await openDirectory();

    await typeText(SEARCH_LABEL, '999');

    expect(screen.getByText('No affiliates match.')).toBeOnTheScreen();
  });

  test('renders only the first rows of 1,000 affiliates', async () => {
    const [local] = mockServer.store.affiliates;
    mockServer.store.affiliates.push(
      ...Array.from({ length: 997 }, (_, index) => ({
        ...local,
        id: `${index}`,
        number: `${1000 + index}`,
      })),
    );

    await openDirectory();

    expect(listAffiliateLabels()).toContain('Local 1000');
    expect(listAffiliateLabels().length).toBeLessThan(50);
  });

  test('stays mounted when a keystroke finds the same rows', async () => {
    await openDirectory();
    await typeText(SEARCH_LABEL, 'loca');
    const listInstance = getListInstance();

    await typeText(SEARCH_LABEL, 'local');

    expect(getListInstance() === listInstance).toBe(true);
  });

  test.each([
    ['other affiliates', 'local', 'local 8'],
    ['the same affiliate through an officer', 'local 88', 'local 88 novak'],
  ])('is replaced when a search finds %s', async (description, firstText, secondText) => {
    await openDirectory();
    await typeText(SEARCH_LABEL, firstText);
    const listInstance = getListInstance();

    await typeText(SEARCH_LABEL, secondText);

    expect(getListInstance() === listInstance).toBe(false);
  });

  test('shows a change after a pull to refresh', async () => {
    await openDirectory();
    mockServer.store.affiliates[0].name = 'Lakeshore Builders';

    await pullToRefresh();

    expect(await screen.findByText('Lakeshore Builders')).toBeOnTheScreen();
  });

  test('keeps its rows when a refresh fails', async () => {
    await openDirectory();
    mockServer.setFailure('server_error');

    await pullToRefresh();

    expect(await screen.findByText('This list may be out of date')).toBeOnTheScreen();
    expect(listAffiliateLabels()).toHaveLength(3);
  });

  test('asks for a connection if it was never downloaded', async () => {
    await storeSession('officer');
    setConnected(false);
    await launchApp();

    await pressButton('Directory');

    expect(await screen.findByText('The directory isn’t on this device yet.')).toBeOnTheScreen();
  });

  test('tells an admin what to do when it is empty', async () => {
    mockServer.store.affiliates.length = 0;

    await openDirectory('admin');

    expect(screen.getByText(/^Add your district councils first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add affiliate' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows a never-opened affiliate and its download time after an offline relaunch', async () => {
    await openDirectory();
    const lastUpdatedText = screen.getByText(/^Last updated today, 9:3\d\sAM$/).props.children;
    setConnected(false);
    jest.setSystemTime(new Date(2026, 5, 10, 9, 50));
    await relaunchApp();

    await pressButton('Directory');
    await pressButton('Local 88');

    expect(screen.getByText('27 Depot Road')).toBeOnTheScreen();
    expect(screen.getByText('office@local88.example')).toBeOnTheScreen();
    expect(screen.getByText('Irene Novak')).toBeOnTheScreen();
    expect(screen.getByText(lastUpdatedText)).toBeOnTheScreen();
  });

  test('opens the parent council, which lists its locals', async () => {
    await openAffiliate('Local 88');

    await pressButton(/Parent council/);

    expect(screen.getByText('Locals in this council')).toBeOnTheScreen();
    expect(listAffiliateLabels()).toEqual(['Council 3', 'Local 88', 'Local 214']);
  });

  test('opens the parent council in the same pane on a tablet', async () => {
    resizeWindow(TABLET_SIZE);
    await openAffiliate('Local 88');

    await pressButton(/Parent council/);

    expect(screen.getByText('Gloria Whitfield')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Council 3' })).toBeSelected();
  });

  test('says when an affiliate has no officers', async () => {
    mockServer.store.officerPositions.length = 0;

    await openAffiliate('Local 88');

    expect(screen.getByText('No officers listed')).toBeOnTheScreen();
  });

  test('an officer can neither add nor edit an affiliate', async () => {
    resizeWindow(TABLET_SIZE);

    await openAffiliate('Local 214');

    expect(screen.queryByText(/^(Add|Edit) affiliate$/)).toBeNull();
  });
});

describe('officer row', () => {
  test.each([
    ['Call Ray Okafor', 'tel:3125550101'],
    ['E-mail Ray Okafor', 'mailto:ray@local214.example'],
  ])('"%s" opens %s', async (label, expectedUrl) => {
    await openAffiliate('Local 214');
    Linking.openURL.mockResolvedValueOnce();

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('has no call button without a phone number', async () => {
    await openAffiliate('Local 214');

    expect(screen.getByLabelText('E-mail Tom Becker')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Call Tom Becker')).toBeNull();
  });

  test('shows the number to copy if the device has no dialer', async () => {
    await openAffiliate('Local 214');
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for scheme=tel'));

    await pressButton('Call Ray Okafor');

    expect(screen.getByText(/^The call didn’t start/)).toBeOnTheScreen();
    expect(screen.getByText('(312) 555-0101')).toHaveProp('selectable', true);
  });

  test.each([
    ['officer', 'Replace'],
    ['staff', 'Remove'],
    ['admin', 'Replace'],
  ])('for the %s, %s starts an update of that position', async (accountName, actionLabel) => {
    await openAffiliate('Local 214', accountName);
    await pressButton('Replace or remove Pat Nguyen');

    await pressButton(actionLabel);

    const position = mockServer.store.officerPositions.find(
      item => item.personName === 'Pat Nguyen',
    );
    expect(screen.UNSAFE_getByType(OfficerUpdateFormScreen).props.route.params).toEqual({
      affiliateId: position.affiliateId,
      changeType: actionLabel.toLowerCase(),
      positionId: position.id,
    });
  });

  test('offers no update in another affiliate', async () => {
    await openAffiliate('Local 88');

    await pressButton('Irene Novak');

    expect(screen.getByText('In office since January 1, 2020')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Replace|Remove/ })).toBeNull();
  });
});

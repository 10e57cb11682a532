import { FlatList, Linking } from 'react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import { deviceAdapters, launchApp, mockServer, setConnected } from '../../../test/support/testApp';

const SEARCH_LABEL = 'Name, member ID or last 4 of SSN';
const OFFLINE_MESSAGE = 'Membership search needs a connection.';

async function searchMembers(searchText, accountName = 'officer') {
  await launchApp(accountName);
  await pressButton('Members');
  await typeText(SEARCH_LABEL, searchText);
}

async function openMember(overrides) {
  Object.assign(
    mockServer.store.members.find(member => member.firstName === 'José'),
    overrides,
  );
  await searchMembers('jose');
  await pressButton(/José Martínez/);
  await screen.findByText('Membership');
}

async function chooseFilter(chipLabel, optionLabel) {
  await pressButton(chipLabel);
  await pressButton(optionLabel, 'radio');
}

function listSearchQueries() {
  return mockServer.requests.filter(({ path }) => path === '/members').map(({ query }) => query);
}

describe('search', () => {
  test('says what to type before the first search', async () => {
    await searchMembers('');

    expect(screen.getByText(/^Type at least 2 characters/)).toBeOnTheScreen();
  });

  test('shows the name, ID, status and paid-through month in a row', async () => {
    await searchMembers('owen');

    expect(await screen.findByRole('button', { name: /Owen Martin/ })).toHaveTextContent(
      /Suspended.*ID 2140290.*Paid through Jan 2026/,
    );
  });

  test('sends one request for several quick keystrokes', async () => {
    await searchMembers('');

    ['ma', 'mar', 'mars '].forEach(text =>
      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text),
    );

    await screen.findByText('Leon Marsh');
    expect(listSearchQueries()).toEqual([{ q: 'mars', page: '1' }]);
  });

  test('sends no request for one character', async () => {
    await searchMembers('le');
    await screen.findByText('Leon Marsh');

    await typeText(SEARCH_LABEL, 'l');

    await screen.findByText('Find a member');
    expect(listSearchQueries()).toEqual([{ q: 'le', page: '1' }]);
  });

  test('shows "No members match." for an empty result', async () => {
    await searchMembers('zielinski');

    expect(await screen.findByText('No members match.')).toBeOnTheScreen();
  });

  test('shows a skeleton while the first search loads', async () => {
    mockServer.stubRoute('get', '/members', () => {});

    await searchMembers('mar');

    expect(await screen.findByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
  });

  test('cancels an earlier search, so that its late response cannot replace a newer one', async () => {
    const onEarlierRequestClosed = jest.fn();
    mockServer.stubRoute('get', '/members', (req, res, next) =>
      req.query.q === 'leon' ? res.on('close', onEarlierRequestClosed) : next(),
    );
    await searchMembers('leon');
    await waitFor(() => expect(listSearchQueries()).toHaveLength(1));

    await typeText(SEARCH_LABEL, 'owen');

    expect(await screen.findByText('Owen Martin')).toBeOnTheScreen();
    await waitFor(() => expect(onEarlierRequestClosed).toHaveBeenCalled());
    expect(screen.queryByText('Leon Marsh')).toBeNull();
  });

  test('loads the next 50 rows at the end of the list', async () => {
    const [member] = mockServer.store.members;
    mockServer.store.members = Array.from({ length: 120 }, (_, index) => ({
      ...member,
      id: `${index}`,
    }));
    await searchMembers('ana');
    await screen.findAllByText('Ana Marín');
    const list = screen.UNSAFE_getByType(FlatList);
    expect(list.props.data).toHaveLength(50);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(100));
  });

  test('retries a failed search', async () => {
    await searchMembers('');
    mockServer.setFailure('server_error');
    await typeText(SEARCH_LABEL, 'leon');
    await screen.findByText('Couldn’t load this');
    mockServer.setFailure(null);

    await pressButton('Try again');

    expect(await screen.findByText('Leon Marsh')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    ['Any status', 'Retired', { status: 'retired' }, 'Leon Marsh'],
    ['Paid through', /Paid up/, { paidThrough: '2026-05-01' }, 'José Martínez'],
    ['Paid through', /Behind on dues/, { paidBefore: '2026-05-01' }, 'Owen Martin'],
  ])('%s set to %s searches for %j without text', async (chip, option, params, expectedName) => {
    await searchMembers('');

    await chooseFilter(chip, option);

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
    expect(listSearchQueries()).toEqual([{ ...params, page: '1' }]);
  });

  test('applies the paid-through filter to another month', async () => {
    await searchMembers('');
    await chooseFilter('Paid through', /Behind on dues/);

    await chooseFilter('For May 2026', 'June 2026');

    expect(await screen.findByText('José Martínez')).toBeOnTheScreen();
    expect(listSearchQueries().at(-1)).toEqual({ paidBefore: '2026-06-01', page: '1' });
  });

  test('an admin sees the affiliate of each member', async () => {
    await searchMembers('mar', 'admin');

    expect(await screen.findByRole('button', { name: /Paula Marchetti/ })).toHaveTextContent(
      /Local 88/,
    );
  });

  test('an admin lists the members of one affiliate', async () => {
    await searchMembers('', 'admin');

    await chooseFilter('All affiliates', /Local 88/);

    expect(await screen.findByText('Victor Zielinski')).toBeOnTheScreen();
    expect(screen.queryByText('Leon Marsh')).toBeNull();
  });

  test('an officer has no affiliate filter', async () => {
    await searchMembers('');

    expect(screen.queryByText('All affiliates')).toBeNull();
  });
});

describe('detail', () => {
  test('shows the membership and the dues history', async () => {
    await openMember();

    expect(screen.getByText('Journey worker')).toBeOnTheScreen();
    expect(screen.getByText('May 12, 2014')).toBeOnTheScreen();
    expect(screen.getByText('March 2026')).toBeOnTheScreen();
    expect(screen.getAllByText('$46.00')).toHaveLength(3);
  });

  test('shows the whole paid-through date if it is inside a month', async () => {
    await openMember({ paidThrough: '2026-05-15' });

    expect(screen.getByText('May 15, 2026')).toBeOnTheScreen();
  });

  test('says when contacts and payments are not on file', async () => {
    await openMember({ phone: null, email: null, duesPayments: [] });

    expect(screen.getByText('No phone or e-mail on file')).toBeOnTheScreen();
    expect(screen.getByText('No dues payments on file')).toBeOnTheScreen();
  });

  test.each([
    ['Call (312) 555-0146', 'tel:3125550146'],
    ['E-mail member2140146@mail.example', 'mailto:member2140146@mail.example'],
  ])('"%s" opens %s', async (label, expectedUrl) => {
    await openMember();

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('explains a failed call and keeps the number selectable', async () => {
    await openMember();
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for scheme=tel'));

    await pressButton('Call (312) 555-0146');

    expect(screen.getByText(/^The call didn’t start/)).toBeOnTheScreen();
    expect(screen.getByText('(312) 555-0146')).toHaveProp('selectable', true);
  });

  test('opens the affiliate of the member', async () => {
    await openMember();

    await pressButton(/Local 214/);

    expect(await screen.findByText('410 Foundry Street')).toBeOnTheScreen();
  });

  test('appears beside the results on a tablet', async () => {
    resizeWindow(TABLET_SIZE);

    await openMember();

    expect(screen.getByRole('button', { name: /José Martínez/ })).toBeSelected();
  });
});

describe('offline', () => {
  test('says that a connection is needed before the user types', async () => {
    await searchMembers('');

    setConnected(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('replaces the results at once', async () => {
    await searchMembers('leon');
    await screen.findByText('Leon Marsh');

    setConnected(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Leon Marsh')).toBeNull();
  });

  test('replaces the detail at once', async () => {
    await openMember();

    setConnected(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Journey worker')).toBeNull();
  });

  test('runs the typed search when the connection returns', async () => {
    await searchMembers('');
    setConnected(false);
    await typeText(SEARCH_LABEL, 'leon');
    await screen.findByRole('button', { name: 'Try again' });

    setConnected(true);

    expect(await screen.findByText('Leon Marsh')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  async function viewMemberAndLeave() {
    await openMember();
    await pressButton('Back');
    await pressButton('Back');
  }

  test('writes no member data to the device', async () => {
    const setItem = jest.spyOn(deviceAdapters.keyValueStore, 'setItem');

    await viewMemberAndLeave();

    const writtenText = setItem.mock.calls.join();
    expect(writtenText).toContain('410 Foundry Street');
    expect(writtenText).not.toMatch(/"jose|Martínez|2140146/);
  });

  test('removes member data from the query cache when the user leaves', async () => {
    await viewMemberAndLeave();

    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    await waitFor(() =>
      expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/"jose|Martínez/),
    );
  });
});

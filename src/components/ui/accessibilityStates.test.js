// The browser preview cannot show that a state reaches TalkBack or VoiceOver, which read the
// native view's `accessibilityState`.
import { screen } from '@testing-library/react-native';
import { renderInScreen } from '../../../test/support/renderInScreen';
import {
  Button,
  FilterChip,
  IconButton,
  ListItem,
  MonthSheet,
  OptionSheet,
  SegmentedControl,
} from '.';

const choiceProps = { value: 'all', options: [{ value: 'all', label: 'All' }] };
const monthSheet = <MonthSheet title="Month" value="2026-03-01" maximumMonth="2026-06-01" />;

test.each([
  ['a loading Button', 'busy', 'Save', <Button label="Save" isLoading />],
  ['a disabled Button', 'disabled', 'Save', <Button label="Save" disabled />],
  ['a loading IconButton', 'busy', 'Share', <IconButton icon="share" label="Share" isLoading />],
  ['the open ListItem', 'selected', 'May', <ListItem title="May" isSelected onPress={() => {}} />],
])('%s is %s on its native view', (description, state, name, element) => {
  renderInScreen(element);

  expect(screen.getByRole('button', { name }).props.accessibilityState[state]).toBe(true);
});

test.each([
  ['the chosen segment', 'checked', 'All', <SegmentedControl {...choiceProps} />],
  ['the chosen option', 'checked', 'All', <OptionSheet title="Status" {...choiceProps} />],
  ['the chosen month', 'checked', 'March 2026', monthSheet],
  ['a month after the maximum', 'disabled', 'July 2026', monthSheet],
])('%s is %s on its native radio button', (description, state, name, element) => {
  renderInScreen(element);

  expect(screen.getByRole('radio', { name }).props.accessibilityState[state]).toBe(true);
});

test('an active FilterChip says that its filter is applied', () => {
  renderInScreen(<FilterChip label="Retired" isActive />);

  expect(screen.getByHintText('Filter applied')).toHaveTextContent(/Retired/);
});

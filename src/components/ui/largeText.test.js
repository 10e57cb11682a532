import { StyleSheet } from 'react-native';
import { screen } from '@testing-library/react-native';
import { resizeWindow } from '../../../test/support/interactions';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { AppText, Button, InlineAlert, ListItem, SegmentedControl, ValueRow } from '.';

const LABEL = 'Envoyer comme nouveau changement';

function listHostAncestors(element) {
  const ancestors = element.parent ? listHostAncestors(element.parent) : [];
  return typeof element.type === 'string' ? [element, ...ancestors] : ancestors;
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

beforeEach(() => resizeWindow({ width: 320, height: 568, fontScale: 1.5 }));

test.each([
  ['Button', <Button label={LABEL} />],
  ['InlineAlert', <InlineAlert tone="info" message={LABEL} />],
  ['ListItem', <ListItem title={LABEL} />],
  ['SegmentedControl', <SegmentedControl options={[{ value: 'a', label: LABEL }]} />],
  ['ValueRow', <ValueRow label={LABEL} value="1" />],
])('%s lets its label wrap and grow', (componentName, element) => {
  renderInScreen(element);

  const label = screen.getByText(LABEL);

  expect(label.props.numberOfLines).toBeUndefined();
  expect(
    listHostAncestors(label)
      .map(getStyle)
      .filter(style => typeof style.height === 'number'),
  ).toEqual([]);
});

test('ListItem puts its trailing content below the title', () => {
  renderInScreen(<ListItem title={LABEL} trailing={<AppText>Retourné</AppText>} />);

  const titleAncestors = listHostAncestors(screen.getByText(LABEL));
  const commonParent = listHostAncestors(screen.getByText('Retourné')).find(ancestor =>
    titleAncestors.includes(ancestor),
  );

  expect(getStyle(commonParent).flexDirection).not.toBe('row');
});

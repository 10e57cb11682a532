import { useState } from 'react';
import { screen } from '@testing-library/react-native';
import {
  PHONE_SIZE,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { AppText, AppTextInput, ListDetailLayout } from '.';

const CommentInput = () => {
  const [text, setText] = useState('');
  return <AppTextInput aria-label="Comment" value={text} onChangeText={setText} />;
};

function renderLayout(detail) {
  renderInScreen(
    <ListDetailLayout
      title="Title"
      detail={detail}
      placeholder={{ icon: 'file', title: 'Nothing selected' }}
    >
      <AppText>List</AppText>
    </ListDetailLayout>,
  );
}

test('shows only the list on a phone', () => {
  renderLayout(null);

  expect(screen.getByText('List')).toBeVisible();
  expect(screen.queryByText('Nothing selected')).toBeNull();
});

test('shows a placeholder beside the list from 768 dp', () => {
  resizeWindow({ width: 768, height: 1024 });

  renderLayout(null);

  expect(screen.getByText('List')).toBeVisible();
  expect(screen.getByText('Nothing selected')).toBeVisible();
});

test('keeps the input of the detail when the window becomes narrow', async () => {
  resizeWindow(TABLET_SIZE);
  renderLayout(<CommentInput />);
  await typeText('Comment', 'Explain the credit.');

  resizeWindow(PHONE_SIZE);

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Explain the credit.');
});

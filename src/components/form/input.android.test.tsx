import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { ModalWindow } from '../modal-window';
import { Input } from './input';

const focus = jest.spyOn(TextInput.prototype, 'focus');

beforeEach(async () => {
  focus.mockClear();
  await render(
    <ModalWindow onRequestClose={jest.fn()}>
      <Input autoFocus aria-label="Reason" />
    </ModalWindow>,
  );
});

test('an input in a modal does not take the focus before the modal is shown', () => {
  expect(screen.getByLabelText('Reason')).not.toHaveProp('autoFocus', true);
  expect(focus).not.toHaveBeenCalled();
});

test('an input in a modal takes the focus once the modal is shown', async () => {
  await fireEvent(screen.getByLabelText('Reason'), 'show');

  expect(focus).toHaveBeenCalledTimes(1);
});

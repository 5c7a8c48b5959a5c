import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ConfirmSheet } from './confirm-sheet';
import { TextEditSheet } from './form/text-edit-sheet';
import { Sheet } from './sheet';

const onClose = jest.fn();
const [, setIsMotionReduced] = jest
  .mocked(AccessibilityInfo.addEventListener)
  .mock.calls.findLast(([type]) => type === 'reduceMotionChanged');

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getViewWith = (hasProps) => screen.container.queryAll((element) => hasProps(element.props))[0];

function renderNameSheet() {
  return render(
    <TextEditSheet
      title="Edit"
      field={{ label: 'Name' }}
      initialText="Wei"
      mutation={{ reset() {} }}
      onClose={onClose}
    />,
  );
}

async function typeNameAndClose() {
  await renderNameSheet();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Zhang Wei');
  await pressButton('Close');
}

beforeEach(() => onClose.mockClear());

describe('typed text', () => {
  test('an unchanged sheet closes without a prompt', async () => {
    await renderNameSheet();

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a changed sheet prompts instead of closing', async () => {
    await typeNameAndClose();

    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('Keep editing returns to the typed text', async () => {
    await typeNameAndClose();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zhang Wei');
  });

  test('Discard closes the sheet', async () => {
    await typeNameAndClose();

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("a confirmation's Cancel prompts too", async () => {
    await render(<ConfirmSheet hasChanges title="Pay" confirmTitle="Pay" onClose={onClose} />);

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('a validation error is announced to the screen reader', async () => {
    await renderNameSheet();
    await fireEvent.changeText(screen.getByLabelText('Name'), '');

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This is required.');
  });
});

describe('motion', () => {
  test.each([
    [40, 0],
    [120, 1],
  ])('a drag of %d points calls onClose %d times', async (distance, expectedCallCount) => {
    await render(<Sheet title="Filters" onClose={onClose} />);
    const { props } = screen.getByText('Filters').parent.parent;

    props.onResponderGrant({ nativeEvent: { pageY: 500 } });
    props.onResponderRelease({ nativeEvent: { pageY: 500 + distance } });

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  });

  test.each([
    [false, 240],
    [true, 0],
  ])('with isMotionReduced=%s a sheet starts at an offset of %d', async (isMotionReduced, translateY) => {
    await act(() => setIsMotionReduced(isMotionReduced));

    await render(<Sheet title="Filters" onClose={onClose} />);

    const panel = getViewWith((props) => props['aria-modal']).parent;
    expect(StyleSheet.flatten(panel.props.style).transform).toEqual([{ translateY }]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { CodeInput } from './CodeInput';

function enterText(text, value = '') {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  renderWithProviders(<CodeInput value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  return handlers;
}

test.each(['012345', ' 012 345 ', 'For 10 minutes: 012345 is your code'])(
  'pasting %j completes the code',
  text => {
    const { onChange, onComplete } = enterText(text);

    expect(onChange).toHaveBeenCalledWith('012345');
    expect(onComplete).toHaveBeenCalledTimes(1);
  },
);

test('five digits do not complete the code', () => {
  expect(enterText('01234').onComplete).not.toHaveBeenCalled();
});

test('a seventh digit does not submit the same code again', () => {
  expect(enterText('0123456', '012345').onComplete).not.toHaveBeenCalled();
});

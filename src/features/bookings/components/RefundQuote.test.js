import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { RefundQuote } from './RefundQuote';

function renderQuote(amounts) {
  const quote = { refundAmount: 0, keptAmount: 0, currency: 'EUR', ...amounts };
  renderWithProviders(<RefundQuote quote={quote} />);
}

test('an unpaid booking mentions neither a refund nor a card', () => {
  renderQuote({});

  expect(screen.getByText(/paid nothing in the app/)).toBeTruthy();
  expect(screen.queryByText(/Refund|card/)).toBeNull();
});

test('a refund names the card', () => {
  renderQuote({ refundAmount: 11340, keptAmount: 4860 });

  expect(screen.getByText(/card that paid/)).toBeTruthy();
});

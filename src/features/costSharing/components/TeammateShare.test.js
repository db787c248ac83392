import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { TeammateShare } from './TeammateShare';

test.each([
  [2314, 2000, /Give the other €3.14 straight to Dani/],
  [2314, 0, /Give €23.14 straight to Dani/],
  [-500, 0, /Dani owes you €5.00/],
  [0, 0, /all paid up/],
])(
  '%i outstanding with %i payable reads %s',
  async (outstandingAmount, payableAmount, expectedText) => {
    const split = {
      amount: 16200,
      currency: 'EUR',
      booker: { nickname: 'Dani' },
      ownShare: {
        amount: 2314,
        paidAmount: 2314 - outstandingAmount,
        refundedAmount: 0,
        cashAmount: 0,
        outstandingAmount,
        payableAmount,
      },
    };

    renderWithProviders(<TeammateShare split={split} />);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

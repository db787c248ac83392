import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { PublicationFooter } from './PublicationFooter';

test.each([
  [[], 'Connect your bank and add a field first.'],
  [['payout'], 'Add a field first.'],
  [['field'], 'Connect your bank first.'],
])('completed steps %j leave “%s”', async (completedSteps, expectedText) => {
  renderWithProviders(
    <PublicationFooter complex={{ status: 'draft', completedSteps }} />,
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

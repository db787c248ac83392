import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { CampaignCard } from './CampaignCard';

const campaign = {
  id: 'campaign',
  headline: 'Winter nights',
  target: { name: 'Field 1 · Arena' },
  regions: [{ name: 'Madrid North' }],
  startDate: '2027-01-04',
  endDate: '2027-01-31',
  impressions: 0,
  taps: 0,
};

test.each([
  ['draft', 'draft', ['Publish', 'Edit', 'End']],
  ['active', 'live', ['Pause', 'Edit', 'End']],
  ['paused', 'paused', ['Resume', 'Edit', 'End']],
  ['active', 'hidden', ['End']],
  ['ended', 'ended', []],
])('status %s with delivery %s offers %j', async (status, delivery, labels) => {
  renderWithProviders(
    <CampaignCard campaign={{ ...campaign, status, delivery }} />,
  );
  await screen.findByText('Winter nights');

  const actionTexts = screen.queryAllByText(
    /^(Publish|Pause|Resume|Edit|End)$/,
  );

  expect(actionTexts.map(text => text.props.children)).toEqual(labels);
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { renderWithProviders } from '../../jest/renderWithProviders';
import { useIsMotionReduced } from './useIsMotionReduced';

function MotionSetting() {
  return <Text>{useIsMotionReduced() ? 'reduced' : 'full'}</Text>;
}

test("follows the system's reduce-motion setting", async () => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);

  renderWithProviders(<MotionSetting />);

  expect(await screen.findByText('reduced')).toBeVisible();
});

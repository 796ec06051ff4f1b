import { render, screen } from '@testing-library/react-native';

import { InvalidApiUrlScreen } from '@/app/InvalidApiUrlScreen';

it('names the variable that the build lacks', async () => {
  render(<InvalidApiUrlScreen />);

  expect(await screen.findByText(/EXPO_PUBLIC_API_URL.*https/)).toBeOnTheScreen();
});

import { screen, within } from '@testing-library/react-native';

import { DividedScrollView } from '@/components/common/DividedScrollView';
import { setUpApiServer } from '@/test/support/apiServer';
import { getScaledFontSize, setWindow } from '@/test/support/window';

import { findConfirmedSummary, scanAuthorization } from './steps';

const server = setUpApiServer();

async function showResult(fontScale: number) {
  setWindow({ width: 390, height: 844, fontScale });
  await scanAuthorization(server);
  await findConfirmedSummary();
}

it.each([
  [1, 'row'],
  [2, 'column'],
] as const)(
  'at font scale %i, lays out the photo and the text as a %s',
  async (fontScale, flexDirection) => {
    await showResult(fontScale);

    expect(screen.getByTestId('representative-identity')).toHaveStyle({ flexDirection });
  },
);

describe('at a font scale of 200%', () => {
  it.each([
    ['Maya Okafor', 36],
    ['Field Technician', 28],
    ['Northgate Energy', 32],
    [/^There's no photo/, 28],
  ])('enlarges %s to %i pt', async (text, expectedSize) => {
    await showResult(2);

    expect(getScaledFontSize(screen.getByText(text))).toBe(expectedSize);
  });

  it.each([
    ['Active', 31.2],
    ['Authorized by Northgate Energy', 18.2],
    ['Verify another', 21],
  ])('limits %s, which does not scroll, to %d pt', async (text, expectedSize) => {
    await showResult(2);

    expect(getScaledFontSize(screen.getByText(text))).toBeCloseTo(expectedSize);
  });

  it('starts the scrolling content with the advice about an unconfirmed company', async () => {
    setWindow({ width: 320, height: 568, fontScale: 2 });
    await scanAuthorization(server, { company_verified_domain: null });
    await screen.findByText('Company not confirmed');

    const [firstText] = within(screen.UNSAFE_getByType(DividedScrollView)).getAllByText(/\w/);

    expect(firstText).toHaveTextContent(/^Anyone could have registered this company name/);
  });
});

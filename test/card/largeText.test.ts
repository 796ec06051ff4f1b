import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { getScaledFontSize, setWindow } from '@/test/support/window';

import { findQrCode, openMyCard } from './steps';

const server = setUpApiServer();

async function showCard(fontScale, fields) {
  setWindow({ width: 390, height: 844, fontScale });
  server.addAuthorization(fields);
  await openMyCard(server);
  await findQrCode();
}

it.each([
  [1, 2],
  [2, 0],
])('at font scale %i, gives %i optional texts room in the header', async (fontScale, textCount) => {
  await showCard(fontScale);

  expect(screen.queryAllByText(/^(A photo shows it’s you|Add photo)$/)).toHaveLength(textCount);
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

describe('at a font scale of 200%', () => {
  it.each([
    ['Northgate Energy', 16.8],
    ['New photo awaiting approval', 14.4],
    ['Maya Okafor', 21.6],
    ['Field Technician', 16.8],
    ['AU-7K4M-Q9TX', 28.8],
    ['No app? Type this ID at', 14.4],
  ])('limits %s to %d pt, which leaves room for the QR code', async (text, expectedSize) => {
    await showCard(2, { public_id: 'AU-7K4M-Q9TX', photo_status: 'pending_review' });

    expect(getScaledFontSize(screen.getByText(text))).toBeCloseTo(expectedSize);
  });

  it('doubles the text of the empty state, which scrolls', async () => {
    setWindow({ width: 390, height: 844, fontScale: 2 });

    await openMyCard(server);

    expect(getScaledFontSize(await screen.findByText(/^Your card appears here/))).toBe(28);
  });
});

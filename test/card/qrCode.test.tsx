import { fireEvent, render, screen } from '@testing-library/react-native';
import { create as createSymbol } from 'qrcode';
import QRCode from 'react-native-qrcode-svg';

import { CardQrCode } from '@/components/card/CardQrCode';

function getQrProps() {
  return screen.UNSAFE_getByType(QRCode).props;
}

function setLayout(width: number, height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
}

it('encodes the verification payload', () => {
  render(<CardQrCode publicId="AU-7K4M-Q9TX" />);

  expect(getQrProps().value).toBe('repauth:v1:AU-7K4M-Q9TX');
});

it.each(['AU-2222-2222', 'AU-7K4M-Q9TX', 'AU-WWWW-WWWW'])(
  'leaves a quiet zone of four modules for %s',
  (publicId) => {
    render(<CardQrCode publicId={publicId} />);

    const { value, size, quietZone } = getQrProps();
    const moduleSize = size / createSymbol(value).modules.size;
    expect(quietZone / moduleSize).toBeCloseTo(4);
  },
);

it('fits the shorter side of its area', () => {
  render(<CardQrCode publicId="AU-7K4M-Q9TX" />);

  setLayout(300, 210);

  expect(getQrProps().size).toBe(210);
});

it('keeps its size while its tab is hidden', () => {
  render(<CardQrCode publicId="AU-7K4M-Q9TX" />);
  setLayout(300, 210);

  setLayout(0, 0);

  expect(getQrProps().size).toBe(210);
});

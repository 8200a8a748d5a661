import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { decodePicture } from './decodePicture';

const SIDE = 260;
const MARGIN = 30;
const STROKE = /M([\d.]+) ([\d.]+) L([\d.]+)/g;

/** Paints the strokes that the Reception QR screen draws, and reads them as a camera would. */
export async function photographReceptionCode(): Promise<string> {
  const picture = await screen.findByRole('img', { name: 'Check-in QR code' });
  const { d, strokeWidth } = picture.findByType(Path).props as { d: string; strokeWidth: number };
  const data = new Uint8ClampedArray(SIDE * SIDE * 4).fill(255);

  for (const [, left, middle, right] of d.matchAll(STROKE)) {
    const top = Number(middle) - strokeWidth / 2;
    for (let y = Math.round(top); y < Math.round(top + strokeWidth); y += 1) {
      for (let x = Math.round(Number(left)); x < Math.round(Number(right)); x += 1) {
        data.set([0, 0, 0], ((y + MARGIN) * SIDE + x + MARGIN) * 4);
      }
    }
  }
  return decodePicture({ data, width: SIDE, height: SIDE });
}

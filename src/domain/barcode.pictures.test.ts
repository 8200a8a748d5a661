import { toBuffer } from 'bwip-js/node';
import { decodePicture } from '../../test/support/decodePicture';
import { readBarcode, type BarcodeReading } from './barcode';

const PACK = { ok: true, gtin: '04987222250184', expiry: '2029-06-30', lot: 'KB-77a' };

async function drawAndRead(bcid: string, text: string): Promise<BarcodeReading> {
  const png = await toBuffer({ bcid, text, scale: 3, padding: 12, backgroundcolor: 'FFFFFF' });
  return readBarcode(await decodePicture(png), '2027-05-20');
}

describe.each(['gs1datamatrix', 'gs1-128', 'gs1qrcode', 'databarexpanded'])(
  'a drawn %s',
  (kind) => {
    test.each([
      '(01)04987222250184(17)290630(10)KB-77a',
      '(01)04987222250184(10)KB-77a(21)1710(17)290600',
    ])('of %s is read back', async (text) => {
      expect(await drawAndRead(kind, text)).toEqual(PACK);
    });
  },
);

test('a drawn Digital Link is read back', async () => {
  const link = 'https://maker.example/01/04987222250184/10/KB-77a?17=290630';
  expect(await drawAndRead('gs1dldatamatrix', link)).toEqual(PACK);
});

test.each([
  ['ean13', '4987222250184'],
  ['databarlimited', '(01)04987222250184'],
])('a drawn %s gives the GTIN alone', async (kind, text) => {
  expect(await drawAndRead(kind, text)).toEqual({ ...PACK, expiry: null, lot: null });
});

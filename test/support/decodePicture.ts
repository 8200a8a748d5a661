import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

// Without the binary in hand, the decoder downloads one.
const wasm = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The text of the code in a PNG file or in RGBA pixels, with separators as a camera gives them. */
export async function decodePicture(png: Uint8Array | Pixels): Promise<string> {
  const [code] = await readBarcodes(png as Uint8Array | ImageData, { textMode: 'Plain' });
  if (!code) throw new Error('The picture holds no readable code.');
  return code.text;
}

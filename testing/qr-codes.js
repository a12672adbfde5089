import fs from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the decoder is fetched from a CDN.
const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(decoder) } });

/** The text of the QR code in a PNG. */
export const readQrCode = async (png) => (await readBarcodes(png))[0]?.text;

import { fetchData } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The decoders that scanners' PDFs need, and the two standard fonts that no system has: they hold µ, ≥ and tick marks. */
const BUNDLED: Record<string, string | undefined> = {
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
  'FoxitSymbol.pfb': require('pdfjs-dist/standard_fonts/FoxitSymbol.pfb'),
  'FoxitDingbats.pfb': require('pdfjs-dist/standard_fonts/FoxitDingbats.pfb'),
};

/** pdf.js draws on without what it cannot get, so `onMissing` is the only sign that a page is incomplete. */
export function resourceFactory(onMissing: () => void): object {
  return class {
    async fetch({ filename = '' }): Promise<Uint8Array> {
      try {
        const address = BUNDLED[filename];
        if (!address) throw new Error('Not bundled');
        return new Uint8Array(await fetchData(address, 'arraybuffer'));
      } catch (error) {
        onMissing();
        throw error;
      }
    }
  };
}

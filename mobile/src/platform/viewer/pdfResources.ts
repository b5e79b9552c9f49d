import { fetchData } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Addresses = Record<string, string | undefined>;

/** The decoders that scanners' PDFs need, and the two standard fonts that no system has: they hold µ, ≥ and tick marks. */
const FILES: Addresses = {
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
  'FoxitSymbol.pfb': require('pdfjs-dist/standard_fonts/FoxitSymbol.pfb'),
  'FoxitDingbats.pfb': require('pdfjs-dist/standard_fonts/FoxitDingbats.pfb'),
};

/** The usual encodings of Chinese, Japanese and Korean. Every device stores these, so the rarer ones are left out. */
const CHARACTER_MAPS: Addresses = {
  'Adobe-GB1-UCS2': require('pdfjs-dist/cmaps/Adobe-GB1-UCS2.bcmap'),
  'UniGB-UCS2-H': require('pdfjs-dist/cmaps/UniGB-UCS2-H.bcmap'),
  'UniGB-UTF16-H': require('pdfjs-dist/cmaps/UniGB-UTF16-H.bcmap'),
  'GB-EUC-H': require('pdfjs-dist/cmaps/GB-EUC-H.bcmap'),
  'GBK-EUC-H': require('pdfjs-dist/cmaps/GBK-EUC-H.bcmap'),
  'Adobe-CNS1-UCS2': require('pdfjs-dist/cmaps/Adobe-CNS1-UCS2.bcmap'),
  'UniCNS-UCS2-H': require('pdfjs-dist/cmaps/UniCNS-UCS2-H.bcmap'),
  'UniCNS-UTF16-H': require('pdfjs-dist/cmaps/UniCNS-UTF16-H.bcmap'),
  'ETen-B5-H': require('pdfjs-dist/cmaps/ETen-B5-H.bcmap'),
  'ETenms-B5-H': require('pdfjs-dist/cmaps/ETenms-B5-H.bcmap'),
  'Adobe-Japan1-UCS2': require('pdfjs-dist/cmaps/Adobe-Japan1-UCS2.bcmap'),
  'UniJIS-UCS2-H': require('pdfjs-dist/cmaps/UniJIS-UCS2-H.bcmap'),
  'UniJIS-UCS2-HW-H': require('pdfjs-dist/cmaps/UniJIS-UCS2-HW-H.bcmap'),
  'UniJIS-UTF16-H': require('pdfjs-dist/cmaps/UniJIS-UTF16-H.bcmap'),
  '90ms-RKSJ-H': require('pdfjs-dist/cmaps/90ms-RKSJ-H.bcmap'),
  '90msp-RKSJ-H': require('pdfjs-dist/cmaps/90msp-RKSJ-H.bcmap'),
  'EUC-H': require('pdfjs-dist/cmaps/EUC-H.bcmap'),
  H: require('pdfjs-dist/cmaps/H.bcmap'),
  'Adobe-Korea1-UCS2': require('pdfjs-dist/cmaps/Adobe-Korea1-UCS2.bcmap'),
  'UniKS-UCS2-H': require('pdfjs-dist/cmaps/UniKS-UCS2-H.bcmap'),
  'UniKS-UTF16-H': require('pdfjs-dist/cmaps/UniKS-UTF16-H.bcmap'),
  'KSC-EUC-H': require('pdfjs-dist/cmaps/KSC-EUC-H.bcmap'),
  'KSCms-UHC-H': require('pdfjs-dist/cmaps/KSCms-UHC-H.bcmap'),
};

/** Options for `getDocument`. pdf.js draws on without what it cannot get, so `onMissing` is the only sign of a gap. */
export function bundledResources(onMissing: () => void): object {
  async function load(address: string | undefined): Promise<Uint8Array> {
    try {
      if (!address) throw new Error('Not bundled');
      return new Uint8Array(await fetchData(address, 'arraybuffer'));
    } catch (error) {
      onMissing();
      throw error;
    }
  }

  class Files {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return load(FILES[filename]);
    }
  }

  class CharacterMaps {
    async fetch({ name }: { name: string }): Promise<object> {
      return { cMapData: await load(CHARACTER_MAPS[name]), isCompressed: true };
    }
  }

  return { WasmFactory: Files, StandardFontDataFactory: Files, CMapReaderFactory: CharacterMaps };
}

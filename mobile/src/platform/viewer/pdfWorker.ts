// Metro turns the `import.meta` of the scan decoders into this global, which Expo sets for pages but not for workers.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

require('pdfjs-dist/legacy/build/pdf.worker.mjs');

// `require` evaluates each library at first use and keeps it in the app's one bundle.
// `import()` would make Metro fetch it as a second bundle in development.
/* eslint-disable @typescript-eslint/no-require-imports */
import type * as SpreadsheetLibrary from '@e965/xlsx';
import type * as PdfLibrary from '@libpdf/core';
import type * as ZipLibrary from 'fflate';

/** Conforms to the standard, which allows a registry never to call its cleanup callback. */
class InertFinalizationRegistry {
  register = () => undefined;
  unregister = () => false;
}

export function requirePdfLibrary(): typeof PdfLibrary {
  // Hermes has WeakRef but no FinalizationRegistry, which the library uses to trim a cache.
  if (!('FinalizationRegistry' in globalThis)) {
    Object.assign(globalThis, { FinalizationRegistry: InertFinalizationRegistry });
  }
  return require('@libpdf/core') as typeof PdfLibrary;
}

export function requireSpreadsheetLibrary(): typeof SpreadsheetLibrary {
  return require('@e965/xlsx') as typeof SpreadsheetLibrary;
}

export function requireZipLibrary(): typeof ZipLibrary {
  return require('fflate') as typeof ZipLibrary;
}

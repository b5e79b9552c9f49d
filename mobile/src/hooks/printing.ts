// Everything that printing needs, behind one lazy import.
export * as templates from '@care-binder/core/print';
export { sharePdf } from '@/platform/print';

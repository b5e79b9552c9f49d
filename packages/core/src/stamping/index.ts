// Apart from `print`, so that a browser, which has no use for it, does not load a PDF library.
export * from './stampFeet';

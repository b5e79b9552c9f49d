/** A browser keeps temporary files in memory. */
export function clearTemporaryFiles(): void {}

/** The device's document files, which live outside its database. */
export interface FileKeeper {
  countUnsent(): Promise<number>;
  /** Tries the waiting uploads, and resolves when none is running. */
  send(): Promise<void>;
  removeAll(): Promise<void>;
}

let keeper: FileKeeper | undefined;

export function registerFileKeeper(files: FileKeeper): void {
  keeper = files;
}

export function fileKeeper(): FileKeeper | undefined {
  return keeper;
}

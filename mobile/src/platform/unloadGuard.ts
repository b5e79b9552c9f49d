/** A phone gives no warning before it closes an app. */
export function useUnloadGuard(_hasUnsavedWork: boolean): void {}

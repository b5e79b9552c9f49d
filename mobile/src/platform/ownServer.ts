/** The server that this copy of the app came from. A phone's has none, so it asks for an address. */
export const ownServer: string | undefined = undefined;

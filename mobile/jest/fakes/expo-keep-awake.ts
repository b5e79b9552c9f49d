/** The display stays on while any tag is held. */
export const heldTags = new Set<string>();

export async function activateKeepAwakeAsync(tag: string): Promise<void> {
  heldTags.add(tag);
}

export async function deactivateKeepAwake(tag: string): Promise<void> {
  heldTags.delete(tag);
}

import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes Cancel the prominent choice. */
  destructive?: boolean;
}

export const useConfirmation = create<{ current?: Confirmation & { answer: (confirmed: boolean) => void } }>(
  () => ({}),
);

/** Close any open sheet first: iOS presents one at a time. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  useConfirmation.getState().current?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useConfirmation.setState({ current: undefined });
      resolve(confirmed);
    }
    useConfirmation.setState({ current: { ...confirmation, answer } });
  });
}

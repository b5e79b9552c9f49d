import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  action?: { label: string; run: () => void };
}

export const useToast = create<{ current?: ToastMessage }>(() => ({}));

export function toast(text: string, action?: ToastMessage['action']): void {
  useToast.setState({ current: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** An Undo names no child, so it must not follow the caregiver out of that child's binder. */
export function withdrawAction(): void {
  if (useToast.getState().current?.action) dismissToast();
}

export function dismissToast(): void {
  useToast.setState({ current: undefined });
}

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

export function dismissToast(): void {
  useToast.setState({ current: undefined });
}

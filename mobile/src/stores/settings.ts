import type { Instant } from '@care-binder/core/dates';
import { regionalDefaults, type RegionalDefaults } from '@care-binder/core/region';
import { create } from 'zustand';

import { ownServer } from '@/platform/ownServer';
import { deviceRegions } from '@/platform/regions';

import { saved } from './saved';

/** These belong to the device, so they stay when a binder is removed from it. */
export interface Settings extends RegionalDefaults {
  disclaimerAcceptedAt?: Instant;
  /** Empty until a phone has been given one. */
  serverUrl: string;
}

const savedSettings = saved<Settings>('settings');

export const useSettings = create<Settings & { loaded: boolean }>(() => ({
  ...regionalDefaults(deviceRegions()),
  serverUrl: ownServer ?? '',
  loaded: false,
}));

export async function loadSettings(): Promise<void> {
  // The region's defaults are better than an app that cannot open Emergency.
  const settings = await savedSettings.read().catch(() => null);
  useSettings.setState({ ...settings, loaded: true });
}

/** Saves the defaults too, so that changing the device's language later changes no number. */
export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  const { loaded, ...settings } = useSettings.getState();
  await savedSettings.write(settings);
}

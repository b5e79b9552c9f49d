import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './hermes';

// A limit for a hang: the first render also compiles the screens.
configure({ asyncUtilTimeout: 30_000 });

// Each file in fakes/ stands in for the native module at the same path: fakes/expo-print.ts for 'expo-print'.
const fakes = join(__dirname, 'fakes');
for (const file of readdirSync(fakes, { recursive: true, encoding: 'utf8' })) {
  const name = file.replace(/\.tsx?$/, '');
  if (name !== file) jest.doMock(name, () => jest.requireActual(join(fakes, file)));
}

// A screen is drawn whole at once, so that no assertion races its lower half. The browser tests use the real one.
jest.mock('@/components/TopFirst', () => ({ TopFirst: ({ children }: { children: unknown }) => children }));

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import 'react-native-gesture-handler/jestSetup';

// Each file in fakes/ stands in for the native module at the same path: fakes/expo-print.ts for 'expo-print'.
const fakes = join(__dirname, 'fakes');
for (const file of readdirSync(fakes, { recursive: true, encoding: 'utf8' })) {
  const name = file.replace(/\.tsx?$/, '');
  if (name !== file) jest.doMock(name, () => jest.requireActual(join(fakes, file)));
}

// First, so that the database opens while the rest loads.
import '@/db';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { inShell } from '@/shell/inShell';

registerRootComponent(inShell(App));

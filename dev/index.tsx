// Fast Refresh in the browser requires this import to be first.
import '@expo/metro-runtime';
import '@/services/installCrypto';

import { registerRootComponent } from 'expo';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);

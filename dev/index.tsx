import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserApp } from './browser/BrowserApp';
import { DevApp } from './DevApp';

registerRootComponent(Platform.OS === 'web' ? BrowserApp : DevApp);

import '@expo/metro-runtime';
import 'expo-sqlite/localStorage/install';

import { registerRootComponent } from 'expo';

import { PreviewRoot } from './preview/PreviewRoot';

registerRootComponent(PreviewRoot);

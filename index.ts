import '@expo/metro-runtime';
import { createDeviceServices } from './lib/device/services';
import { start } from './start';

start(createDeviceServices());

import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createPhoneAdapters } from '@/adapters/createPhoneAdapters';
import { createPhoneViews } from '@/adapters/createPhoneViews';
import { defineLocationTask } from '@/adapters/location/defineLocationTask';
import { createServices } from '@/services/createServices';
import { startApp } from '@/startApp';

const adapters = createPhoneAdapters();
const services = createServices(adapters);

defineLocationTask((fixes) => services.recorder.recordLocations(fixes), adapters.logger);
void services.watch.sync.startSync();

void preventAutoHideAsync();
startApp({ services, nativeViews: createPhoneViews(), onReady: hide });

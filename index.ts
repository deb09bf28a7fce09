import '@/theme/configure';
import { start } from '@/app/start';
import { createDeviceServices } from '@/device';

start(createDeviceServices());

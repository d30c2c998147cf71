import { registerApp } from './src/root/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createDeviceServices());

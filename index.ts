import { createDeviceServices } from '@/modules/device-services';
import { registerApp } from '@/register-app';

registerApp(createDeviceServices());

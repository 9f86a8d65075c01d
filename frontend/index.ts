import { mount } from './src/mount';
import { realDevice } from './src/device/realDevice';

mount(realDevice);

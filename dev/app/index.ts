import { mount } from '../../frontend/src/mount';
import { createElement } from 'react';
import { DevPanel } from './DevPanel';
import { devDevice } from './devDevice';

mount(devDevice, createElement(DevPanel));

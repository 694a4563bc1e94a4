import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { FRAME_PATH } from './frame/frame-api';
import { PhoneFrame } from './frame/PhoneFrame';
import { PreviewPage } from './host/PreviewPage';

registerRootComponent(window.location.pathname === FRAME_PATH ? PhoneFrame : PreviewPage);

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DeskPage, PHONE_FRAME_NAME } from './panel/DeskPage';
import { PhonePage } from './phone/PhonePage';

const MIN_DESK_WIDTH = 760;

const isPhoneWindow = window.name === PHONE_FRAME_NAME || window.innerWidth < MIN_DESK_WIDTH;
registerRootComponent(isPhoneWindow ? PhonePage : DeskPage);

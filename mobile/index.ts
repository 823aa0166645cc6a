// Replies are restored only for endpoints that exist by then, and a background task loads no screen.
import './domains/shell/MainLayout';
import 'expo-router/entry';
import { openAppStore } from './core/store/instance';
import { prepareDelivery } from './domains/notification/delivery';

prepareDelivery(openAppStore());

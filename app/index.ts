import 'react-native-gesture-handler';

import { AppRegistry } from 'react-native';

import { listenForAlerts } from '@/alerts/listen';
import { App } from '@/App';

import { name } from './app.json';

listenForAlerts();
AppRegistry.registerComponent(name, () => App);

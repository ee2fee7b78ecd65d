import {AppRegistry} from 'react-native';
import App from '../App';
import './page.css';

AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});

// Absent on plain http, where the app says that it needs https.
void navigator.serviceWorker?.register('/sw.js');

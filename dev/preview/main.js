// The preview's entry point: the real App with browser stand-ins for the device.
import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { browserAdapters } from './browserAdapters';
import './preview.css';

const PreviewApp = () => <App deviceAdapters={browserAdapters} />;

AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });

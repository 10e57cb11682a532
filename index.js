// The phone's entry point.
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeAdapters } from './src/config/nativeAdapters';

const NativeApp = () => <App deviceAdapters={nativeAdapters} />;

AppRegistry.registerComponent(appName, () => NativeApp);

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {phoneDevice} from './src/phone/phoneDevice';

const PhoneApp = () => <App device={phoneDevice} />;

AppRegistry.registerComponent(appName, () => PhoneApp);

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
// Metro loads a named import only when it is used, and Android can hand over a
// tap on a reminder without drawing the app.
import './src/phone/notifications/notificationTaps';
import {phoneDevice} from './src/phone/phoneDevice';

const PhoneApp = () => <App device={phoneDevice} />;

AppRegistry.registerComponent(appName, () => PhoneApp);

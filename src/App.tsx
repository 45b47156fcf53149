import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DeviceContext} from './contexts/DeviceContext';
import type {Device} from './device/Device';
import BackgroundTasks from './navigation/BackgroundTasks';
import Gate from './navigation/Gate';
import {createAppStore} from './store/createAppStore';

type AppProps = {device: Device};

const App = ({device}: AppProps) => {
  const [store] = useState(() => createAppStore(device));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <Provider store={store}>
            <BackgroundTasks />
            <Gate />
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

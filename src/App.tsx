import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DeviceContext} from './contexts/DeviceContext';
import {ThemeProvider} from './contexts/ThemeContext';
import {ToastProvider} from './contexts/ToastContext';
import type {Device} from './device/Device';
import Crashed from './screens/Crashed';
import Gate from './screens/Gate';
import {createAppStore} from './store/createAppStore';

type AppProps = {device: Device};

const App = ({device}: AppProps) => {
  const [store] = useState(() => createAppStore(device));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <Provider store={store}>
            <ThemeProvider>
              <ToastProvider>
                <ErrorBoundary FallbackComponent={Crashed}>
                  <Gate />
                </ErrorBoundary>
              </ToastProvider>
            </ThemeProvider>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

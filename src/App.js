import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { SocketProvider } from './services/socket/SocketProvider';
import { createStore } from './store/createStore';
import { restoreSession } from './store/sessionSlice';
import { ThemeProvider } from './theme/ThemeProvider';

/** @param {{services: import('./services/ServicesContext').Services}} props */
export function App({ services }) {
  const [{ store, persistor }] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate
            persistor={persistor}
            onBeforeLift={() => store.dispatch(restoreSession())}
          >
            <SafeAreaProvider>
              <ThemeProvider>
                <SocketProvider>
                  <RootNavigator />
                </SocketProvider>
              </ThemeProvider>
            </SafeAreaProvider>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

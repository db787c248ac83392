import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../src/services/ServicesContext';
import { createStore } from '../src/store/createStore';
import { ThemeProvider } from '../src/theme/ThemeProvider';

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/** Renders `element` with the theme, a store and the given `services`. */
export function renderWithProviders(element, services = {}) {
  const allServices = {
    apiBaseUrl: 'http://localhost',
    cacheStorage: createMemoryStorage(),
    ...services,
  };
  const { store } = createStore(allServices);
  const wrapper = ({ children }) => (
    <ServicesContext value={allServices}>
      <Provider store={store}>
        <ThemeProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
  return { store, ...render(element, { wrapper }) };
}

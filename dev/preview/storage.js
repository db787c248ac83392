const TOKEN_KEY = 'kickslot-token';

export const cacheStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStorage = {
  loadToken: () => cacheStorage.getItem(TOKEN_KEY),
  saveToken: token => cacheStorage.setItem(TOKEN_KEY, token),
  clearToken: () => cacheStorage.removeItem(TOKEN_KEY),
};

export const cacheStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const createTokenStorage = key => ({
  loadToken: () => cacheStorage.getItem(key),
  saveToken: token => cacheStorage.setItem(key, token),
  clearToken: () => cacheStorage.removeItem(key),
});

export const tokenStorage = createTokenStorage('kickslot-token');
export const revocationStorage = createTokenStorage('kickslot-revocation');

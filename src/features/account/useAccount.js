import { createContext, useContext } from 'react';
import { useGetAccountQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

export const ACCOUNT_CACHE_KEY = 'account';

export const AccountContext = createContext(null);

export const useAccountQuery = options =>
  useSavedQuery(ACCOUNT_CACHE_KEY, useGetAccountQuery(undefined, options));

/**
 * The signed-in user, for any screen behind sign-in.
 *
 * @returns {import('../../api/generated/schema').components['schemas']['AccountResponse']}
 */
export const useAccount = () => useContext(AccountContext);

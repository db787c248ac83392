import axios from 'axios';
import { setApiReachable } from '../store/connectivitySlice';
import { endSession, selectToken } from '../store/sessionSlice';

/**
 * @typedef {object} ApiError
 * @property {number|null} status Null when no response arrived.
 * @property {string} code
 * @property {string} message For the user.
 * @property {{field: string, message: string}[]} [validationErrors]
 */

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

const PROBE_TIMEOUT_MS = 3000;

const httpClient = axios.create({
  timeout: 15000,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

/** @returns {ApiError} */
function convertError({ code, response }) {
  if (response) {
    const body = response.data?.message
      ? response.data
      : { code: 'unexpected', message: UNEXPECTED_ERROR_MESSAGE };
    return { ...body, status: response.status };
  }
  if (code === axios.AxiosError.ETIMEDOUT) {
    const message = 'This is taking too long. Try again.';
    return { status: null, code: 'timeout', message };
  }
  const message = "We can't reach Kickslot. Check your connection.";
  return { status: null, code: 'unreachable', message };
}

/** One dropped request does not mean offline: recovering would refetch it in a loop. */
function probeApi(baseURL) {
  return httpClient.get('/config', { baseURL, timeout: PROBE_TIMEOUT_MS }).then(
    () => true,
    ({ response }) => Boolean(response),
  );
}

/** A request's `token` defaults to the session's. */
export async function baseQuery(options, queryApi) {
  const { dispatch, extra: services, getState, signal } = queryApi;
  const { body, token = selectToken(getState()), ...request } = options;
  try {
    const response = await httpClient.request({
      ...request,
      baseURL: services.apiBaseUrl,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal,
    });
    dispatch(setApiReachable(true));
    return { data: response.data };
  } catch (axiosError) {
    const error = convertError(axiosError);
    if (!axios.isCancel(axiosError) && error.code !== 'timeout') {
      const isReachable =
        error.code !== 'unreachable' || (await probeApi(services.apiBaseUrl));
      dispatch(setApiReachable(isReachable));
    }
    // A late reply to an earlier session must not end the current one.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(endSession());
    }
    return { error };
  }
}

/** Returns the user's text for an API error, or for any other exception. */
export const getErrorMessage = error =>
  error && 'status' in error ? error.message : UNEXPECTED_ERROR_MESSAGE;

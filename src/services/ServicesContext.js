import { createContext, useContext } from 'react';

/**
 * Everything that needs the device. An entry point builds these and hands them to <App>.
 *
 * @typedef {{lat: number, lng: number}} Coordinates
 *
 * @typedef {{loadToken: () => Promise<string|null>, saveToken: (token: string) => Promise<void>, clearToken: () => Promise<void>}} TokenStorage
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl
 * @property {string} appVersion
 * @property {TokenStorage} tokenStorage
 * @property {TokenStorage} revocationStorage Holds a signed-out token until the server has revoked it.
 * @property {{getItem: Function, setItem: Function, removeItem: Function}} cacheStorage
 * @property {{subscribe: (listener: (isConnected: boolean) => void) => () => void}} connectivity
 * @property {{getPosition: () => Promise<Coordinates|null>}} geolocation
 *   Asks for permission if needed. Resolves to null if it is denied or there is no fix.
 * @property {{pickImage: (source: 'library'|'camera') => Promise<object|null>}} imagePicker
 *   Resolves to a FormData file part, or null if cancelled. Rejects with a message for the user.
 * @property {{redirectUrl: string, openAuthSession: (url: string) => Promise<string|null>}} authBrowser
 *   Resolves to the URL that the session was redirected to, or null if cancelled.
 * @property {{shareText: (message: string) => Promise<void>, shareFile: (file: {fileName: string, mimeType: string, base64: string}) => Promise<void>}} sharing
 *   A cancelled share sheet resolves.
 * @property {{openUrl: (url: string) => Promise<void>, openDirections: (location: Coordinates) => Promise<void>}} links
 * @property {(viewRef: object) => Promise<string>} captureView Resolves to a base64 PNG.
 * @property {(url: string, token: string) => WebSocket} createSocket
 * @property {PushService} pushService
 * @property {Function} DatePicker
 *   Inline content of a sheet: ({value, minimumDate, maximumDate, onConfirm, onDismiss}), as "yyyy-MM-dd".
 * @property {Function|null} MapView
 *   Fills its parent: ({centre, radiusKm, markers: [{id, location, label, accessibilityLabel, isSelected}], onMarkerPress(id), onPress(location)}).
 *   Null in a build without a maps key.
 * @property {Function} WebView Fills its parent: ({url, onPageLoad, onError}).
 * @property {Function} [SignInFooter] Rendered under the sign-in form, with ({onSignIn(signInResponse)}).
 *
 * @typedef {object} PushService
 * @property {() => Promise<string|null>} register Resolves to the device token, or null without push.
 * @property {(listener: (message: {notificationId: string, title: string, body: string, link: string, wasOpened: boolean}) => void) => () => void} onMessage
 *   `wasOpened` is true when the user tapped the system notification.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);

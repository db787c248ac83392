// react-native-modal listens to Android's back button, which a browser does not have.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).startsWith('BackHandler is not supported')) {
    logError(message, ...details);
  }
};

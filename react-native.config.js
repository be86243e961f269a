module.exports = {
  dependencies: {
    // react-native-nitro-sound declares this dependency and never imports it.
    '@react-native-community/slider': { platforms: { android: null, ios: null } },
    // This package bundles ML Kit, which can upload metrics. An Android release has no INTERNET
    // permission; iOS cannot block the upload, and decodes QR codes without the package.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};

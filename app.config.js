// Android draws the meeting point with Google Maps, whose key is a setting. iOS needs none.
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ["react-native-maps", { androidGoogleMapsApiKey }]],
  };
};

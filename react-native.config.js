module.exports = {
  dependencies: {
    // Only the development entry point uses notifee.
    '@notifee/react-native': {
      platforms: { ios: { configurations: ['Debug'] } },
    },
  },
};

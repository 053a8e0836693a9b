// `npx react-native-asset` copies these into android/ and ios/.
module.exports = {assets: ['./assets/fonts']};

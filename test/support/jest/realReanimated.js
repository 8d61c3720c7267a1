module.exports = { ...jest.requireActual('react-native-reanimated'), __esModule: true };

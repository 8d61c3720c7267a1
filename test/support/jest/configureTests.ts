import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any moment, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

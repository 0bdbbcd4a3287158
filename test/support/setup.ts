import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// React and Reanimated capture a stack for every element and worklet; Jest's 100 frames are slow.
Error.stackTraceLimit = 10;

// Real timers, animations and responses update the app at any moment, as on a phone, not only in `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => AsyncStorage.clear());

import Constants, { ExecutionEnvironment } from 'expo-constants';

/** Makes expo-linking parse links as in a release build. Expo's mock sets no environment. */
export function emulateReleaseBuild() {
  Constants.executionEnvironment = ExecutionEnvironment.Bare;
}

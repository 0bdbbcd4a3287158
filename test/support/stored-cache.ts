import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { api } from './test-app';

/** Waits until the throttled persister has stored a cache for `handle` that contains `text`. */
export async function waitUntilStored(handle: string, text: string) {
  const key = `cache:${api.getUserByHandle(handle).id}`;
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));
}

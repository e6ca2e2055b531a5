import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'
>;

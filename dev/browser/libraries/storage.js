import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage, whose reads or writes fail as the test panel specifies. */
export const createBrowserStorage = settings => {
  const failWhen =
    (storageStatus, method) =>
    async (...args) => {
      if (settings.getValues().storageStatus === storageStatus) {
        throw new Error(`Test panel: storage is ${storageStatus}`);
      }
      return method(...args);
    };
  return {
    ...AsyncStorage,
    getItem: failWhen('unreadable', AsyncStorage.getItem),
    setItem: failWhen('full', AsyncStorage.setItem),
  };
};

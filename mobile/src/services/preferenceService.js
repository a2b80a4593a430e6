import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

const KEY = 'rental-checklist-settings';
const inTurn = pLimit(1);

const read = async () => JSON.parse(await AsyncStorage.getItem(KEY)) ?? {};

/** The server, who is signed in, the chosen workspace and the user's preferences. No secrets. */
const preferenceService = {
  load: () => inTurn(read),

  save: (changes) =>
    inTurn(async () =>
      AsyncStorage.setItem(KEY, JSON.stringify({ ...(await read()), ...changes })),
    ),
};

export default preferenceService;

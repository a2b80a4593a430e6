import { Linking } from 'react-native';

export const openSettings = () => Linking.openSettings();

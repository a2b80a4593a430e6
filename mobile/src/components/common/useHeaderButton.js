import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import IconButton from './IconButton';

/** Puts a button that opens `route` at the end of the header, while `shown`. */
export const useHeaderButton = ({ icon, label, route, propertyId, shown = true }) => {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const open = () => navigation.navigate(route, propertyId && { propertyId });
    const headerRight = () =>
      shown && <IconButton {...{ icon, label }} size={26} onPress={open} style={styles.button} />;
    navigation.setOptions({ headerRight });
  }, [navigation, icon, label, route, propertyId, shown]);
};

const styles = StyleSheet.create({ button: { marginHorizontal: space.xs } });

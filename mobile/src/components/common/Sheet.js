import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space } from '../../theme';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';

/** A panel at the bottom of the screen, shown while it is mounted. A stray tap does not close it. */
const Sheet = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AppModal transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.column}>
            <View style={layout.row}>
              <AppText variant="section" style={layout.fill}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                color={colors.body}
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    marginTop: space.lg,
    borderTopLeftRadius: radius.photo,
    borderTopRightRadius: radius.photo,
    backgroundColor: colors.card,
  },
});

export default Sheet;

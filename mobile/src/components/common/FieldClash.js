import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bannerTones, colors, layout, radius, space } from '../../theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import { clashOf } from './useStoredValues';

/**
 * Goes under a field, and shows what someone else saved in it while the user was changing it.
 * `describe(value)` gives a value's words, and `join(clash)` a value that keeps both.
 */
const FieldClash = ({ control, name, describe = (text) => text, join }) => {
  const { t } = useTranslation();
  const clash = clashOf(control, name);
  if (!clash) return null;
  const { theirs, mine, settle } = clash;
  const choice = (title, value, variant = 'outline') => (
    <ActionButton small {...{ title, variant }} onPress={() => settle(value)} style={styles.wide} />
  );
  const words = describe(theirs);
  return (
    <View role="alert" style={styles.box}>
      <AppText variant="label" style={styles.title}>
        {words ? t('forms.changedTo') : t('forms.emptied')}
      </AppText>
      {Boolean(words) && (
        <AppText selectable style={styles.theirs}>
          {words}
        </AppText>
      )}
      <View style={layout.wrap}>
        {Boolean(join && theirs && mine) && choice(t('forms.keepBoth'), join(clash), 'filled')}
        {choice(t('forms.keepMine'), mine)}
        {choice(t('forms.keepTheirs'), theirs)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.gap,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: bannerTones.warning.border,
    backgroundColor: bannerTones.warning.fill,
  },
  title: { fontWeight: '700', color: bannerTones.warning.text },
  theirs: { color: colors.ink },
  wide: { flexGrow: 1 },
});

export default FieldClash;

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const SearchBox = ({ label, value, onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.field, layout.row, styles.box]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('properties.clearSearch')}
          size={20}
          color={colors.muted}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    color: colors.ink,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default SearchBox;

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import { joinEdits } from '../../utils/typedText';
import FieldClash from './FieldClash';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';

const TextField = ({ control, name, label, hint, icon, secret, multiline, ...props }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const blur = () => {
    setFocused(false);
    field.onBlur();
  };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View
        style={[
          layout.field,
          styles.box,
          focused && styles.focused,
          fieldState.error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          style={[styles.input, multiline && styles.multiline]}
          {...(secret && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...props}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hide' : 'common.show')}
            size={20}
            color={colors.muted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldClash
        control={control}
        name={name}
        join={(clash) => joinEdits(clash, multiline ? '\n' : ' / ')}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingHorizontal: 14,
    fontSize: 16,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default TextField;

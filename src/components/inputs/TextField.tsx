import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY, INPUT_HEIGHT, RADIUS, SPACE, TEXT_STYLES } from '../../constants/scales';
import { defineStyles, usePalette } from '../theme';
import { LabeledField, type FieldProps } from './LabeledField';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur'> {}

export function TextField({ label, hint, error, value, onChange, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledField label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        placeholderTextColor={usePalette().muted}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
    </LabeledField>
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    minHeight: INPUT_HEIGHT,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 104, paddingTop: SPACE.md, textAlignVertical: 'top' },
  focused: { outlineColor: palette.tealText, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
  invalid: { borderColor: palette.tones.danger.text, outlineColor: palette.tones.danger.text },
}));

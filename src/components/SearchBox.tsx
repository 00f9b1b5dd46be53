import { TextInput, View } from 'react-native';
import {
  FONT_FAMILY,
  MAX_HEADER_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACE,
  TEXT_STYLES,
} from '../constants/scales';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { defineStyles, usePalette } from './theme';

export interface SearchBoxProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: SearchBoxProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={[styles.input, value === '' && styles.emptyInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" label="Clear" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: MIN_TARGET_SIZE,
    paddingRight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  emptyInput: { paddingRight: SPACE.xs },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

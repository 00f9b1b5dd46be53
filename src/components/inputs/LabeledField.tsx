import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { AppText } from '../AppText';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The props that every input shares. `FormField` supplies `value`, `onChange` and `error`. */
export interface FieldProps<Value> extends FieldLabelProps {
  value: Value;
  onChange: (value: Value) => void;
}

export function LabeledField({ label, hint, error, children }: PropsWithChildren<FieldLabelProps>) {
  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" color="secondary">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="smallLabel" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });

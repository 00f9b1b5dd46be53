import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

interface FormErrorHandlers {
  scrollToError: (fieldView: View) => void;
  clearError: (fieldName: string) => void;
}

export const FormErrorContext = createContext<FormErrorHandlers | null>(null);

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  children: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
    error: string | undefined;
  }) => ReactNode;
}

/** Binds one input to the form. A keystroke renders only this field. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name });
  const errorHandlers = use(FormErrorContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (fieldState.error && viewRef.current) errorHandlers?.scrollToError(viewRef.current);
  }, [fieldState.error, errorHandlers]);

  function changeValue(value: FieldPathValue<Values, Name>) {
    field.onChange(value);
    if (fieldState.error) errorHandlers?.clearError(name);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      {children({ value: field.value, onChange: changeValue, error: fieldState.error?.message })}
    </View>
  );
}

import type {ComponentType} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type {DateEntry} from '../../../rules/dateEntry';
import {DateField} from '../../components/DateField';
import {TextField, type TextFieldProps} from '../../components/TextField';

type Bound<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  /** Called after the form has taken the new value. */
  onEdit?: (value: Value) => void;
};

type Typed = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** A text field, or the notes field, bound to a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  as: Field = TextField,
  ...props
}: Bound<Values, Output, string> &
  TextFieldProps & {as?: ComponentType<Typed>}) {
  const {field, fieldState} = useController({control, name});
  const bound = {
    ...props,
    ref: Field === TextField ? field.ref : undefined,
    value: field.value,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    onChangeText(text: string) {
      field.onChange(text);
      onEdit?.(text);
    },
  };
  return <Field {...bound} />;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...props
}: Bound<Values, Output, DateEntry> & {label: string; hint?: string}) {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      // Moving from the day to the month is not yet the time to ask for the year.
      onBlur={() => field.value.year !== '' && field.onBlur()}
      onChange={entry => {
        field.onChange(entry);
        onEdit?.(entry);
      }}
    />
  );
}

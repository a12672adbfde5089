// Labelled inputs for a form from useSchemaForm, each with its error beside it.
import clamp from 'lodash/clamp.js';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { useSession } from '@/hooks/device';
import { listErrors } from '@/hooks/form';
import { ClockPicker } from '@/platform/ClockPicker';
import { Row, Stack, Text } from './basics';
import { Button } from './buttons';
import { Chips, Option } from './choices';
import { useWide } from './layout';
import { corner, lettering, outline, palette, space, TARGET, tones } from './theme';

const VERBATIM = { autoCorrect: false, autoCapitalize: 'none' };
const KEYBOARDS = {
  name: { autoCorrect: false, autoCapitalize: 'words' },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  password: VERBATIM,
  notes: { multiline: true },
};

/** `children` is a function of the field's `{ value, onChange }` and its error. */
export function Field({ form, name, label, hint, children }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;
  const { fieldsOnScreen } = form;
  useEffect(() => {
    fieldsOnScreen.add(name);
    return () => void fieldsOnScreen.delete(name);
  }, [fieldsOnScreen, name]);

  return (
    <Stack gap="hair">
      <Text kind="caption">{label}</Text>
      {children(field, error)}
      {hint ? <Text kind="aside">{hint}</Text> : null}
      {error && (
        <Text kind="aside" tone="red" role="alert">
          {listErrors(error)[0]?.[1]}
        </Text>
      )}
    </Stack>
  );
}

/** At a desk, Enter saves. A phone's return key only closes its keyboard. */
const useEnterKey = (form) =>
  useWide() ? { onSubmitEditing: form.submit, blurOnSubmit: false } : {};

export function TextField({ form, name, label, hint, kind, ...input }) {
  const [hidden, setHidden] = useState(kind === 'password');
  const enterKey = useEnterKey(form);
  return (
    <Field {...{ form, name, label, hint }}>
      {({ ref, value, onChange, onBlur }, error) => (
        <Row>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            secureTextEntry={hidden}
            style={[
              styles.box,
              styles.typed,
              kind === 'notes' && styles.notes,
              error && styles.wrong,
            ]}
            {...enterKey}
            {...KEYBOARDS[kind]}
            {...input}
          />
          {kind === 'password' && (
            <Button
              repeatable
              label={hidden ? 'Show' : 'Hide'}
              onPress={() => setHidden(!hidden)}
            />
          )}
        </Row>
      )}
    </Field>
  );
}

/** Large buttons for wet thumbs, around a number that can also be typed. */
export function StepperField({ least = 1, most, step = 1, ...field }) {
  const enterKey = useEnterKey(field.form);
  return (
    <Field {...field}>
      {({ ref, value, onChange }) => {
        const move = (by) => onChange(clamp((Number(value) || 0) + by, least, most));
        return (
          <Row>
            <Button
              grow
              repeatable
              iconOnly
              icon="remove"
              label={`Lower ${field.label}`}
              onPress={() => void move(-step)}
            />
            <TextInput
              ref={ref}
              aria-label={field.label}
              inputMode="numeric"
              selectTextOnFocus
              {...enterKey}
              value={String(value)}
              onChangeText={(text) => onChange(/^\s*\d+\s*$/.test(text) ? Number(text) : text)}
              style={[styles.box, styles.number]}
            />
            <Button
              grow
              repeatable
              iconOnly
              icon="add"
              label={`Raise ${field.label}`}
              onPress={() => void move(step)}
            />
          </Row>
        );
      }}
    </Field>
  );
}

/** `mode` is date or time. */
export const ClockInput = (picker) => (
  <ClockPicker
    {...picker}
    company={useSession().company}
    boxStyle={styles.box}
    textStyle={styles.clock}
  />
);

export const ClockField = ({ mode, ...field }) => (
  <Field {...field}>
    {({ value, onChange }) => <ClockInput {...{ mode, value, onChange }} label={field.label} />}
  </Field>
);

export const ChipsField = ({ options, ...field }) => (
  <Field {...field}>
    {({ value, onChange }) => <Chips label={field.label} {...{ options, value, onChange }} />}
  </Field>
);

export function CheckField({ form, name, ...option }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <Option several chosen={value} onPress={() => onChange(!value)} {...option} />;
}

export const SearchBox = ({ label, value, onChange, ...input }) => (
  <Row>
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.quiet}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      style={[styles.box, styles.typed]}
      {...VERBATIM}
      {...input}
    />
    {value ? <Button iconOnly icon="close" label="Clear" onPress={() => onChange('')} /> : null}
  </Row>
);

const styles = StyleSheet.create({
  box: {
    ...outline(palette.edge, corner.control),
    backgroundColor: palette.card,
    minHeight: TARGET,
    paddingHorizontal: space.gap,
    justifyContent: 'center',
  },
  // A line height pushes an input's text off centre on iOS.
  typed: { ...lettering.body, lineHeight: undefined, flex: 1, minWidth: 0 },
  number: {
    ...lettering.figure,
    lineHeight: undefined,
    width: 104,
    paddingVertical: 0,
    textAlign: 'center',
  },
  clock: lettering.mono,
  notes: { minHeight: 72, paddingVertical: space.gap, textAlignVertical: 'top' },
  wrong: { borderColor: tones.red.ink },
});

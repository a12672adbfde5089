import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { ask, showPaywall } from './feedback';

/**
 * A form that is checked by the server's own schema. `save` gets all the values, and those that
 * were changed. What it throws is shown beside its field, and nothing typed is dropped unasked.
 */
export function useSchemaForm({ schema, values, save, guarded = true, onDiscard }) {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const { isDirty, errors, defaultValues } = form.formState;
  const leaving = useRef(false);

  usePreventRemove(guarded && isDirty, async ({ data }) => {
    if (!leaving.current) {
      const agreed = await ask({
        title: 'Discard what you typed?',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      });
      if (!agreed) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function showRefusal(error) {
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => get(defaultValues, name) !== undefined,
    );
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
    if (fields.length === 0) form.setError('root', { message: error.message });
    if (error.code === 'plan_limit') showPaywall(error.limit);
  }

  async function saveValid(valid) {
    // The schema turns a blank into null, which is no change from a blank.
    const changed = pickBy(
      valid,
      (value, name) => !isEqual(value ?? '', defaultValues[name] ?? ''),
    );
    leaving.current = true;
    try {
      await save(valid, changed);
    } catch (error) {
      showRefusal(error);
    }
    leaving.current = false;
  }

  return { ...form, submit: () => form.handleSubmit(saveValid)(), problem: errors.root?.message };
}

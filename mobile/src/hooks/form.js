import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ask, messageOf, showPaywall } from './feedback';

/** Each message in react-hook-form's tree of errors, as `[path, message]`. */
export const listErrors = (error, path = []) =>
  typeof error.message === 'string'
    ? [[path.join('.'), error.message]]
    : Object.entries(error).flatMap(([name, inner]) => listErrors(inner ?? {}, [...path, name]));

/**
 * A form that is checked by the server's own schema. `save` gets all the values, and those that
 * were changed. What it throws is shown beside its field or, if that is not on screen, as the form's
 * `problem`. That goes once a value changes, or `dependsOn` does: a number or text that stands for
 * any cause outside the fields. Nothing typed is dropped unasked.
 */
export function useSchemaForm({ schema, values, save, guarded = true, onDiscard, dependsOn }) {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const { isDirty, defaultValues } = form.formState;
  const [fieldsOnScreen] = useState(() => new Set());
  const [problem, setProblem] = useState();
  const saving = useRef(false);

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setProblem(undefined) }),
    [subscribe],
  );
  useEffect(() => () => setProblem(undefined), [dependsOn]);

  usePreventRemove(guarded && isDirty, async ({ data }) => {
    if (!saving.current) {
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

  const isOnScreen = (path) =>
    [...fieldsOnScreen].some((name) => `${path}.`.startsWith(`${name}.`));
  const showUnplaced = (errors) => setProblem(errors.find(([path]) => !isOnScreen(path))?.[1]);

  function showRefusal(error) {
    const errors = Object.entries(error.fields ?? {});
    for (const [name, message] of errors.filter(([path]) => isOnScreen(path)))
      form.setError(name, { message }, { shouldFocus: true });
    if (errors.length) showUnplaced(errors);
    else setProblem(messageOf(error));
    if (error.code === 'plan_limit') showPaywall(error.limit, submit);
  }

  async function saveValid(valid) {
    if (saving.current) return;
    // The schema turns a blank into null, which is no change from a blank.
    const changed = pickBy(
      valid,
      (value, name) => !isEqual(value ?? '', get(defaultValues, name) ?? ''),
    );
    saving.current = true;
    setProblem(undefined);
    try {
      await save(valid, changed);
    } catch (error) {
      showRefusal(error);
    }
    saving.current = false;
  }

  const submit = () => form.handleSubmit(saveValid, (errors) => showUnplaced(listErrors(errors)))();

  return { ...form, submit, problem, fieldsOnScreen };
}

import { createNavigationContainerRef } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId.js';
import { createRef } from 'react';
import { create } from 'zustand';
import { reportError } from '@/platform/report-error';

export const navigationRef = createNavigationContainerRef();
export const toastRef = createRef();
export const useOpenToasts = create(() => ({ ids: [] }));

let lastToast = Promise.resolve();

/** Toasts are shown one after another, because the library keeps only one of each frame's. */
export function toast(message, options) {
  const id = uniqueId('toast');
  const onClose = () =>
    useOpenToasts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  lastToast = lastToast.then(() => {
    useOpenToasts.setState(({ ids }) => ({ ids: [...ids, id] }));
    toastRef.current?.show(message, { ...options, id, onClose });
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100)));
  });
}

export const useQuestion = create(() => ({ question: null }));

/**
 * Asks `{ title, body, yes, no?, or?, danger? }` in the app's own dialog. Gives true for yes, false
 * for no, and "or" for the third answer.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    function answer(given) {
      useQuestion.setState({ question: null });
      resolve(given);
    }
    useQuestion.getState().question?.answer(false);
    useQuestion.setState({ question: { ...question, answer } });
  });

let blockedAction;

/** `proceed` is the action that the plan blocked, which goes on if the Owner subscribes. */
export function showPaywall(limit, proceed) {
  blockedAction = proceed;
  navigationRef.navigate('Paywall', { limit });
}

/** For the paywall, once the company is subscribed: closes it, and carries out the blocked action. */
export async function leavePaywall() {
  const proceed = navigationRef.getCurrentRoute().params?.limit && blockedAction;
  blockedAction = undefined;
  navigationRef.goBack();
  if (proceed) await proceed();
}

/** A fault in the app's own code has a message that would mean nothing to the person using it. */
export function messageOf(error) {
  if (!(error instanceof TypeError || error instanceof ReferenceError)) return error.message;
  reportError(error);
  return 'The app could not do that. Try again.';
}

/** `retry` repeats the action, if it failed only for want of a subscription. */
export function showFailure(error, retry) {
  if (error.code === 'plan_limit') showPaywall(error.limit, retry);
  else toast(messageOf(error), { type: 'danger', duration: 6000 });
}

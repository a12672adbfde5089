import { createNavigationContainerRef } from '@react-navigation/native';
import { createRef } from 'react';
import { create } from 'zustand';

export const navigationRef = createNavigationContainerRef();
export const toastRef = createRef();

let lastToast = Promise.resolve();
/** Toasts take turns, because the library keeps only one of those shown in the same frame. */
export function toast(message, options) {
  lastToast = lastToast.then(() => {
    toastRef.current?.show(message, options);
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100)));
  });
}

export const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, body, yes, no?, danger? }` in the app's own dialog, and gives true for yes. */
export const ask = (question) =>
  new Promise((resolve) => {
    function answer(agreed) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });

export const showPaywall = (limit) => navigationRef.navigate('Paywall', { limit });

export function showFailure(error) {
  if (error.code === 'plan_limit') showPaywall(error.limit);
  else toast(error.message, { type: 'danger', duration: 6000 });
}

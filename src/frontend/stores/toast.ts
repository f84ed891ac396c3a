import type {MessageDescriptor} from 'react-intl';
import {create} from 'zustand';

export type Toast = {
  message: MessageDescriptor;
  values?: Record<string, string>;
  action?: {label: MessageDescriptor; onPress: () => void};
};

/** The first is shown, and the rest wait their turn. */
export const useToasts = create<{toasts: Toast[]}>(() => ({toasts: []}));

const wordsOf = ({message, values}: Toast) =>
  JSON.stringify([message.id, values]);

/** One that says the same as an earlier one takes its place. */
export function showToast(
  message: MessageDescriptor,
  values?: Toast['values'],
  action?: Toast['action'],
) {
  const toast = {message, values, action};
  useToasts.setState(({toasts}) => {
    const twin = toasts.find(each => wordsOf(each) === wordsOf(toast));
    return {
      toasts: twin
        ? toasts.map(each => (each === twin ? toast : each))
        : [...toasts, toast],
    };
  });
}

export function hideToast() {
  useToasts.setState(({toasts}) => ({toasts: toasts.slice(1)}));
}

export function clearToasts() {
  useToasts.setState({toasts: []});
}

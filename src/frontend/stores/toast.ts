import type {MessageDescriptor} from 'react-intl';
import {create} from 'zustand';

type Toast = {
  message: MessageDescriptor;
  values?: Record<string, string>;
};

export const useToast = create<{toast: Toast | null}>(() => ({toast: null}));

export function showToast(
  message: MessageDescriptor,
  values?: Toast['values'],
) {
  useToast.setState({toast: {message, values}});
}

export function hideToast() {
  useToast.setState({toast: null});
}

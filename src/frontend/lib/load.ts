/** Whether data is there to show. What has not come must never pass for empty. */
export type Load = {
  status: 'loaded' | 'loading' | 'failed';
  error: Error | null;
  retry: () => void;
};

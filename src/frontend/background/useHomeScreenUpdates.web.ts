/** A browser has no widgets or background tasks. */
export function useHomeScreenUpdates() {}

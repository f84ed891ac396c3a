export type Message = {
  id: string;
  defaultMessage: string;
  description?: string;
};

/** What the app's and the server's FormatJS objects have in common. */
export type Formatter = {
  formatMessage(
    message: Message,
    values?: Record<string, string | number>,
  ): string;
};

/**
 * FormatJS's own wants every message's placeholders repeated as types.
 * Its CLI extracts by this name, and a test checks the placeholders.
 */
export function defineMessages<Key extends string>(
  messages: Record<Key, Message>,
): Record<Key, Message> {
  return messages;
}

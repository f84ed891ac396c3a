import type {MessageDescriptor} from 'react-intl';

/**
 * react-intl's own wants every message's placeholders repeated as types.
 * The FormatJS CLI extracts by this name, and a test checks the placeholders.
 */
export function defineMessages<Key extends string>(
  messages: Record<
    Key,
    {id: string; defaultMessage: string; description?: string}
  >,
): Record<Key, MessageDescriptor> {
  return messages;
}

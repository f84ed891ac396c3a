async function offerShareSheet(text: string): Promise<boolean> {
  try {
    await navigator.share({text});
    return true;
  } catch (error) {
    // The user closed it.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

/** Most desktops and chat apps' browsers have no share sheet, so the text is copied there. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (await offerShareSheet(text)) return 'offered';
  await navigator.clipboard.writeText(text);
  return 'copied';
}

import Share from 'react-native-share';

export async function shareText(
  message: string,
): Promise<'offered' | 'copied'> {
  await Share.open({message, failOnCancel: false});
  return 'offered';
}

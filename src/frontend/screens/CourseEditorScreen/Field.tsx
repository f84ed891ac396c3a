import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Heading, Text} from '../../components/Text';
import {problemMessages} from './problemMessages';

type Props = {
  label: string;
  problem: keyof typeof problemMessages | undefined;
  children?: ReactNode;
};

export function Field({label, problem, children}: Props) {
  const intl = useIntl();
  // What is merely not filled in yet is no error.
  const unfinished = problem === 'nameMissing' || problem === 'tooFewStops';
  return (
    <View style={styles.field}>
      <Heading variant="label">{label}</Heading>
      {children}
      {problem && (
        <Text
          aria-live="polite"
          variant="detail"
          tone={unfinished ? 'muted' : 'danger'}>
          {intl.formatMessage(problemMessages[problem])}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});

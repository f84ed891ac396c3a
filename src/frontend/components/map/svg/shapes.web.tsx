import type {SVGProps} from 'react';

type Props<Element> = SVGProps<Element> & {
  testID?: string;
  dataSet?: {level: string};
};

// react-native-svg makes these same elements, through wrappers that are slow for a slider step.
export function Path({testID, dataSet, ...props}: Props<SVGPathElement>) {
  return <path data-testid={testID} data-level={dataSet?.level} {...props} />;
}

export function Circle({testID, ...props}: Props<SVGCircleElement>) {
  return <circle data-testid={testID} {...props} />;
}

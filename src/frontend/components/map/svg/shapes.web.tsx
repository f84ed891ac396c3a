import type {SVGProps} from 'react';

type Props<Element> = SVGProps<Element> & {testID?: string};

// react-native-svg makes these same elements, through slower wrappers that keep their refs to themselves.
export function Path({testID, ...props}: Props<SVGPathElement>) {
  return <path data-testid={testID} {...props} />;
}

export function Circle({testID, ...props}: Props<SVGCircleElement>) {
  return <circle data-testid={testID} {...props} />;
}

export function G({testID, ...props}: Props<SVGGElement>) {
  return <g data-testid={testID} {...props} />;
}

import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  areElementsEqual,
  getTextPathData,
  getTextTransform,
  type SlipElement,
} from '@/core/layout/elements';

interface ElementPathProps {
  element: SlipElement;
}

/** Memoized by value, so a keystroke sends only the changed text line to the native view. */
const ElementPath = memo(
  function ElementPath({ element }: ElementPathProps): ReactElement {
    const { key, fill } = element;
    if (element.kind === 'text') {
      return (
        <Path testID={key} d={getTextPathData(element)} transform={getTextTransform(element)} fill={fill} />
      );
    }
    const { pathData, stroke, strokeWidth } = element;
    return <Path testID={key} d={pathData} fill={fill} stroke={stroke} strokeWidth={strokeWidth} />;
  },
  (previous, next) => areElementsEqual(previous.element, next.element),
);

export function renderElements(elements: readonly SlipElement[]): ReactElement[] {
  return elements.map((element) => <ElementPath key={element.key} element={element} />);
}

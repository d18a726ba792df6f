import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative drawing as wide as its parent. `children` is a function of that width. */
export default function MeasuredSvg({ height, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

/** Calls `children` with its own size, once that is known. */
const Measured = ({ children, ...props }) => {
  const [size, setSize] = useState(null);
  // A hidden screen measures as zero; its last size is the useful one.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize(layout);
  return (
    <View onLayout={measure} {...props}>
      {size && children(size)}
    </View>
  );
};

export default Measured;

// Captures and draws the stroke in progress. Finished strokes are drawn by the parent, so the
// cost of a touch move does not grow with the signature.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignatureImage } from './SignatureImage';
import { extendStroke, getStrokePath, startStroke, toSignaturePoint } from './strokes';

export const StrokeCanvas = ({ label, width, onStrokeEnd }) => {
  const [activePath, setActivePath] = useState('');
  const strokeRef = useRef(null);
  const originRef = useRef(null);

  const getPoint = ({ pageX, pageY }) =>
    toSignaturePoint({ x: pageX - originRef.current.x, y: pageY - originRef.current.y }, width);

  const drawStroke = stroke => {
    strokeRef.current = stroke;
    setActivePath(getStrokePath(stroke));
  };

  const handleGrant = ({ nativeEvent }) => {
    // On Android, locationX refers to another view once the finger leaves this one.
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    drawStroke(startStroke(getPoint(nativeEvent)));
  };

  const handleMove = ({ nativeEvent }) => {
    drawStroke(extendStroke(strokeRef.current, getPoint(nativeEvent)));
  };

  const handleEnd = () => {
    onStrokeEnd(getStrokePath(strokeRef.current));
    setActivePath('');
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleEnd}
      onResponderTerminate={handleEnd}
      style={StyleSheet.absoluteFill}
    >
      <SignatureImage path={activePath} />
    </View>
  );
};

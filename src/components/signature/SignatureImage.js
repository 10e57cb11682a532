// Draws a signature path so that it fills its parent.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../server/contract/signature';

export const SignatureImage = memo(({ path, ...viewProps }) => {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} {...viewProps}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        {path !== '' && (
          <Path
            d={path}
            fill="none"
            stroke={colors.signatureInk}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});

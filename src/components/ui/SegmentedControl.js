// A choice among two to four options, each { value, label }.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="dim"
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length < 4 && styles.evenSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant={isSelected ? 'label' : 'secondaryMedium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  // Four French labels fit on a small phone only at their own widths.
  evenSegment: { minWidth: '28%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 2,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 2px rgba(16, 24, 40, 0.16)',
  },
}));

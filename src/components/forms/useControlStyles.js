// The outlined box that every form control shares.
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes } from '../../theme/tokens';

export const useControlStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.link, boxShadow: `0 0 0 3px ${colors.primaryMuted}` },
  invalidBox: { borderColor: colors.error, boxShadow: 'none' },
}));

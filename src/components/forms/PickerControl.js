// An outlined box that shows a chosen value and opens a picker when pressed.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { AppText, Icon, Touchable } from '../ui';
import { useControlStyles } from './useControlStyles';

/** Without `onPress` it is not interactive, for use under a native control. */
export const PickerControl = ({
  field,
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isReadOnly = false,
  onPress,
}) => {
  const { t } = useTranslation('ui');
  const controlStyles = useControlStyles();
  const text = valueText || placeholder || t('choose');
  const style = [controlStyles.box, field.errorMessage && controlStyles.invalidBox, styles.box];
  const content = (
    <>
      <AppText color={valueText ? 'onSurface' : 'onSurfaceMuted'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={isReadOnly ? 'lock' : icon} size={18} />
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={`${label}, ${text}`}
      accessibilityHint={field.errorMessage ?? undefined}
      disabled={isReadOnly}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});

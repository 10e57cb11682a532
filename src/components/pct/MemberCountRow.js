// One category of the PCT form: its rate, its count input and its line total. It is a single
// wrapping view, because each view around the input is rendered and laid out on every keystroke.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { buildPctLine, findLineTotalCents } from '../../services/pctReportForm';
import { spacing } from '../../theme/tokens';
import { FieldError, TextControl, useFormField } from '../forms';
import { AppText } from '../ui';
import { CategoryLabel } from './CategoryLabel';

// At the default text size, the row fits on one line of a 360 dp phone.
const COUNT_TEXT_WIDTH = 54;

export const MemberCountRow = ({ category, nextCategory, inputLabel, month, rates }) => {
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const field = useFormField(`memberCounts.${category}`);
  const line = buildPctLine({ category, memberCountText: field.value, month, rates });
  const lineTotalCents = findLineTotalCents(line);

  return (
    <View ref={field.containerRef} collapsable={false} style={styles.row}>
      <CategoryLabel category={category} rateCents={line.rateCents} />
      <TextControl
        field={field}
        type="integer"
        label={inputLabel}
        placeholder="0"
        selectTextOnFocus
        nextFieldName={nextCategory && `memberCounts.${nextCategory}`}
        style={{ width: COUNT_TEXT_WIDTH * fontScale + 2 * spacing.md }}
        inputStyle={styles.countInput}
      />
      <AppText variant="bodyMedium" align="right" isTabular style={styles.total}>
        {lineTotalCents === null ? '—' : formatMoney(lineTotalCents)}
      </AppText>
      <FieldError message={field.errorMessage} style={styles.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  // With a size that does not depend on its text, the input is not measured on each keystroke.
  countInput: { position: 'absolute', width: '100%', height: '100%', textAlign: 'right' },
  total: { flexGrow: 1, minWidth: 96, paddingLeft: spacing.xs },
  error: { width: '100%' },
});

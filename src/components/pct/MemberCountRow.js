// One category of the PCT form: its rate, its count input and its line total.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { buildPctLine, findLineTotalCents } from '../../services/pctReportForm';
import { spacing } from '../../theme/tokens';
import { FieldError, TextControl, useFormField } from '../forms';
import { AppText } from '../ui';
import { CategoryLabel } from './CategoryLabel';

// At the default text size, the row fits on one line of a 360 dp phone.
const COUNT_TEXT_WIDTH = 54;

export const MemberCountRow = ({ category, nextCategory, month, rates }) => {
  const { t } = useTranslation('pct');
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const field = useFormField(`memberCounts.${category}`);
  const line = buildPctLine({ category, memberCountText: field.value, month, rates });
  const lineTotalCents = findLineTotalCents(line);

  return (
    <View ref={field.containerRef} collapsable={false} style={styles.container}>
      <View style={styles.row}>
        <CategoryLabel category={category} rateCents={line.rateCents} />
        <View style={styles.figures}>
          <TextControl
            field={field}
            type="integer"
            label={t(`countLabel.${category}`)}
            placeholder="0"
            selectTextOnFocus
            nextFieldName={nextCategory && `memberCounts.${nextCategory}`}
            style={{ width: COUNT_TEXT_WIDTH * fontScale + 2 * spacing.md }}
            inputStyle={styles.countInput}
          />
          <AppText variant="bodyMedium" align="right" isTabular style={styles.total}>
            {lineTotalCents === null ? '—' : formatMoney(lineTotalCents)}
          </AppText>
        </View>
      </View>
      <FieldError message={field.errorMessage} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 7 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  figures: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  countInput: { textAlign: 'right' },
  total: { minWidth: 92 },
});

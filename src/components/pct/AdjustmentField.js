// The adjustment's sign and amount. The iOS number pad has no minus key, so a control sets the sign.
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { normalizeAdjustmentAmount, splitAdjustmentSign } from '../../services/pctReportForm';
import { spacing } from '../../theme/tokens';
import { FieldContainer, TextControl, useFormField } from '../forms';
import { SegmentedControl } from '../ui';

export const AdjustmentField = () => {
  const { t } = useTranslation('pct');
  const formatters = useFormatters();
  const { field: typeField } = useController({ name: 'adjustmentType' });
  const amountField = useFormField('adjustmentAmount', ['adjustmentNote']);

  const handleChangeText = text => {
    const { adjustmentType, adjustmentAmount } = splitAdjustmentSign(text);
    if (adjustmentType) {
      typeField.onChange(adjustmentType);
    }
    amountField.onChange(adjustmentAmount);
  };

  return (
    <FieldContainer field={amountField} label={t('adjustment')}>
      <View style={styles.row}>
        <SegmentedControl
          label={t('adjustmentType')}
          options={[
            { value: 'credit', label: t('credit') },
            { value: 'charge', label: t('charge') },
          ]}
          value={typeField.value}
          onChange={typeField.onChange}
          style={styles.typeControl}
        />
        <TextControl
          field={amountField}
          type="money"
          label={t('adjustmentAmount')}
          placeholder={formatters.formatMoney(0)}
          selectTextOnFocus
          onChangeText={handleChangeText}
          onBlur={() =>
            amountField.onChange(normalizeAdjustmentAmount(amountField.value, formatters))
          }
          style={styles.amountBox}
          inputStyle={styles.amountInput}
        />
      </View>
    </FieldContainer>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  typeControl: { flexGrow: 3 },
  amountBox: { flexGrow: 1, flexBasis: 120 },
  amountInput: { textAlign: 'right' },
});

// A report's lines and adjustment, compared with `previousLines` if the previous month has any.
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { calculateLineTotalCents, compareLines } from '../../../server/contract/pctTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, InlineAlert, ListItem, ListSection, useIsWideDetailPane } from '../ui';
import { FiguresTableRow } from './FiguresTableRow';

export const PctFigures = ({ report, previousLines }) => {
  const { t } = useTranslation('pct');
  const { formatDifference, formatInteger, formatMoney, formatMonthName } = useFormatters();
  const isTable = useIsWideDetailPane();
  const { lines, adjustmentCents, adjustmentNote } = report;
  const previousMonthName = formatMonthName(getPreviousMonth(report.month));
  const changes = previousLines ? compareLines(lines, previousLines) : [];
  const largeChanges = changes.filter(change => change.isLargeChange);
  const getCategoryLabel = category => t(`common:categories.${category}`);

  const renderLine = (line, index) => {
    const change = changes[index];
    const changeColor = change?.isLargeChange ? 'warning' : undefined;
    const differenceText = change && formatDifference(change.difference);
    const countText = formatInteger(line.memberCount);
    const rateText = formatMoney(line.rateCents);
    const amountText = formatMoney(calculateLineTotalCents(line));

    if (isTable) {
      const cells = { countText, differenceText, rateText, amountText };
      return (
        <FiguresTableRow
          key={line.category}
          label={getCategoryLabel(line.category)}
          differenceColor={changeColor}
          {...cells}
        />
      );
    }
    return (
      <ListItem
        key={line.category}
        accessible
        title={getCategoryLabel(line.category)}
        subtitle={`${countText} × ${rateText}`}
        trailing={
          <>
            <AppText isTabular>{amountText}</AppText>
            {change && (
              <AppText variant="caption" color={changeColor}>
                {change.difference === 0
                  ? t('noChange')
                  : t('differenceFrom', { difference: differenceText, month: previousMonthName })}
              </AppText>
            )}
          </>
        }
      />
    );
  };

  return (
    <>
      {largeChanges.length > 0 && (
        <InlineAlert
          tone="warning"
          title={t('largeChange.title', { month: previousMonthName })}
          message={largeChanges
            .map(({ category, previousCount, memberCount }) =>
              t('largeChange.line', {
                category: getCategoryLabel(category),
                previousCount,
                memberCount,
              }),
            )
            .join('\n')}
        />
      )}
      <ListSection>
        {isTable && (
          <FiguresTableRow
            isHeader
            label={t('category')}
            countText={t('members')}
            differenceText={previousLines && t('versusMonth', { month: previousMonthName })}
            rateText={t('rate')}
            amountText={t('amount')}
          />
        )}
        {lines.map(renderLine)}
        {(adjustmentCents !== 0 || Boolean(adjustmentNote)) && (
          <ListItem
            accessible
            title={t('adjustment')}
            subtitle={adjustmentNote}
            trailing={<AppText isTabular>{formatMoney(adjustmentCents)}</AppText>}
          />
        )}
      </ListSection>
    </>
  );
};

// A short, fixed group of rows in one card. A list that can grow uses GroupedList.
import { Children, Fragment } from 'react';
import { Card } from './Card';
import { RowDivider } from './RowDivider';
import { Section } from './Section';

export const ListSection = ({ children, ...sectionProps }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
};

// Who drafted, signed, returned and accepted a submission, newest first.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { toCalendarDate } from '../../utils/calendarDate';
import { joinTexts } from '../../utils/joinTexts';
import { ListItem, ListSection } from '../ui';

const ICON_BY_ACTION = {
  drafted: 'file',
  submitted: 'send',
  returned: 'corner-up-left',
  accepted: 'check-circle',
};

export const SubmissionHistory = ({ auditEvents, style }) => {
  const { t } = useTranslation('submissions');
  const { formatShortDate, formatTime } = useFormatters();

  const describeEvent = ({ actorName, comment, createdAt }) => {
    const dateText = formatShortDate(toCalendarDate(new Date(createdAt)));
    const byline = joinTexts(actorName, `${dateText}, ${formatTime(createdAt)}`);
    return comment ? `${t('history.comment', { comment })}\n${byline}` : byline;
  };

  return (
    <ListSection title={t('history.title')} style={style}>
      {[...auditEvents].reverse().map(event => (
        <ListItem
          key={event.id}
          accessible
          icon={ICON_BY_ACTION[event.action]}
          title={t(`history.${event.action}`)}
          subtitle={describeEvent(event)}
        />
      ))}
    </ListSection>
  );
};

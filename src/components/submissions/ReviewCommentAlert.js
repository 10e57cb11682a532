// The reviewer's comment on a returned submission.
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../ui';

export const ReviewCommentAlert = ({ comment }) => {
  const { t } = useTranslation('submissions');
  return comment ? (
    <InlineAlert
      tone="warning"
      icon="corner-up-left"
      title={t('returnedTitle')}
      message={comment}
    />
  ) : null;
};

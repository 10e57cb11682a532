// One PCT report or officer update on its own screen.
import { useTranslation } from 'react-i18next';
import { SubmissionDetail } from '../../components/submissions/SubmissionDetail';
import { ScreenContainer } from '../../components/ui';
import { goBackIfFocused } from '../../navigation/screenActions';

export const SubmissionDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('submissions');
  return (
    <ScreenContainer title={t(`kind.${route.params.kind}`)}>
      <SubmissionDetail {...route.params} onClose={() => goBackIfFocused(navigation)} />
    </ScreenContainer>
  );
};

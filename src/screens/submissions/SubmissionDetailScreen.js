// One PCT report or officer update on its own screen.
import { useTranslation } from 'react-i18next';
import { SubmissionDetail } from '../../components/submissions/SubmissionDetail';
import { ScreenContainer } from '../../components/ui';

export const SubmissionDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('submissions');
  return (
    <ScreenContainer title={t(`kind.${route.params.kind}`)}>
      {/* A slow request can finish while another screen is in front. */}
      <SubmissionDetail
        {...route.params}
        onClose={() => navigation.isFocused() && navigation.goBack()}
      />
    </ScreenContainer>
  );
};

// A saved signature on white paper, above a caption.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { AppText, Card } from '../ui';
import { SignatureImage } from './SignatureImage';

export const SignatureCard = ({ path, caption }) => {
  const styles = useStyles();
  const { t } = useTranslation('submissions');
  return (
    <Card style={styles.card}>
      <View style={styles.image}>
        <SignatureImage path={path} accessible role="img" aria-label={t('signature.title')} />
      </View>
      <View style={styles.caption}>
        <AppText variant="caption" color="signatureCaption">
          {caption}
        </AppText>
      </View>
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.signaturePaper },
  image: { height: 104, marginVertical: spacing.xs },
  caption: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.signatureRule },
}));

// The message under an invalid field.
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui';

export const FieldError = ({ message, style }) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText variant="secondary" color="error" role="alert" style={style}>
      {message}
    </AppText>
  );
};

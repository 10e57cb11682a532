// Refreshes the stored profile at launch, on resume and on reconnect, and keeps the language of
// the server's mail and files equal to the app's.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';

const RETRY_INTERVAL_MS = 20_000;

export const ProfileSync = () => {
  const { language } = useTranslation().i18n;
  const { profileService, sessionService } = useServices();
  useQuery({
    queryKey: ['profile', language],
    async queryFn() {
      const profile = await profileService.syncProfile(language);
      await sessionService.updateProfile(profile);
      return profile;
    },
    // Returning to the previous language needs a request, however recent its last result is.
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  return null;
};

// Reads the server address that the native build embedded from .env or .env.production.
import Config from 'react-native-config';

export function getApiBaseUrl() {
  if (!Config.API_BASE_URL) {
    throw new Error('API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return Config.API_BASE_URL;
}

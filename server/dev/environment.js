import { loadEnvironment } from '../src/config.js';

/** Returns the environment, with a development default for each setting that production requires. */
export function loadDevEnvironment() {
  const environment = loadEnvironment();
  return {
    DATABASE_URL: 'postgres://localhost:5432/tradehall_dev',
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT ?? 3000}`,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Tradehall <tradehall@union.example>',
    ...environment,
  };
}

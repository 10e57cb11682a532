// npm run dev:mock
import accounts from '../accounts.json' with { type: 'json' };
import { formatLogins } from '../formatLogins.js';
import { FAILURE_MODES } from './faultInjection.js';
import { startMockServer } from './mockServer.js';

const { url } = await startMockServer({ port: Number(process.env.PORT ?? 3000) });

console.log(`
Mock API: ${url}

${formatLogins(accounts)}

Set a delay and a failure (${FAILURE_MODES.join(', ')}):
  curl -X PUT '${url}/mock/faults?delayMs=3000&failure=server_error'
Clear both:
  curl -X PUT ${url}/mock/faults
`);

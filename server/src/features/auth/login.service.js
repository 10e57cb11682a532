import { eq } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import { users } from '../../db/schema/index.js';
import { getProfile } from '../users/profiles.service.js';
import { verifyPassword } from './passwordHashing.js';
import { createSession } from './sessions.service.js';

export async function logInUser(context, { email, password }) {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw new ApiError('invalid_credentials');
  }
  if (!user.active) {
    throw new ApiError('inactive');
  }
  const tokens = await createSession(context, user.id);
  return { ...tokens, profile: await getProfile(context, user.id) };
}

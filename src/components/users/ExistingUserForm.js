// Loads a user, then shows their form.
import { useUser } from '../../hooks/useUsers';
import { QueryView } from '../query/QueryView';
import { UserForm } from './UserForm';

export const ExistingUserForm = ({ userId }) => (
  <QueryView query={useUser(userId)}>{user => <UserForm user={user} />}</QueryView>
);

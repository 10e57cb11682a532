// Every screen. One with a `permission` is registered only for the roles that have it.
import { FilingStatusScreen } from '../screens/admin/FilingStatusScreen';
import { RateFormScreen } from '../screens/admin/RateFormScreen';
import { RatesScreen } from '../screens/admin/RatesScreen';
import { ReviewQueueScreen } from '../screens/admin/ReviewQueueScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AffiliateDetailScreen } from '../screens/directory/AffiliateDetailScreen';
import { AffiliateFormScreen } from '../screens/directory/AffiliateFormScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { DraftsScreen } from '../screens/drafts/DraftsScreen';
import { DraftStatusScreen } from '../screens/drafts/DraftStatusScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { OfficerUpdateFormScreen } from '../screens/officerUpdates/OfficerUpdateFormScreen';
import { OfficerUpdatesScreen } from '../screens/officerUpdates/OfficerUpdatesScreen';
import { PctReportFormScreen } from '../screens/pct/PctReportFormScreen';
import { PctReportsScreen } from '../screens/pct/PctReportsScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SubmissionDetailScreen } from '../screens/submissions/SubmissionDetailScreen';
import { UserDetailScreen } from '../screens/users/UserDetailScreen';
import { UserFormScreen } from '../screens/users/UserFormScreen';
import { UsersScreen } from '../screens/users/UsersScreen';
import { ROUTES } from './routes';

export const SIGNED_OUT_SCREENS = [
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.forgotPassword, component: ForgotPasswordScreen },
];

export const SIGNED_IN_SCREENS = [
  { name: ROUTES.home, component: HomeScreen },
  { name: ROUTES.drafts, component: DraftsScreen },
  { name: ROUTES.draftStatus, component: DraftStatusScreen },
  { name: ROUTES.pctReports, component: PctReportsScreen },
  { name: ROUTES.pctReportForm, component: PctReportFormScreen },
  { name: ROUTES.officerUpdates, component: OfficerUpdatesScreen },
  { name: ROUTES.officerUpdateForm, component: OfficerUpdateFormScreen },
  { name: ROUTES.submissionDetail, component: SubmissionDetailScreen },
  { name: ROUTES.members, component: MembersScreen },
  { name: ROUTES.memberDetail, component: MemberDetailScreen },
  { name: ROUTES.directory, component: DirectoryScreen },
  { name: ROUTES.affiliateDetail, component: AffiliateDetailScreen },
  { name: ROUTES.affiliateForm, component: AffiliateFormScreen, permission: 'affiliates.manage' },
  { name: ROUTES.users, component: UsersScreen, permission: 'users.manage' },
  { name: ROUTES.userDetail, component: UserDetailScreen, permission: 'users.manage' },
  { name: ROUTES.userForm, component: UserFormScreen, permission: 'users.manage' },
  { name: ROUTES.reviewQueue, component: ReviewQueueScreen, permission: 'submissions.review' },
  { name: ROUTES.filingStatus, component: FilingStatusScreen, permission: 'filingStatus.read' },
  { name: ROUTES.rates, component: RatesScreen, permission: 'rates.manage' },
  { name: ROUTES.rateForm, component: RateFormScreen, permission: 'rates.manage' },
  { name: ROUTES.settings, component: SettingsScreen },
  { name: ROUTES.changePassword, component: ChangePasswordScreen },
];

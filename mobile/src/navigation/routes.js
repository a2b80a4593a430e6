import { can } from '@rental-checklist/core';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import ChecklistBuilderScreen from '../screens/checklist/ChecklistBuilderScreen';
import ItemEditScreen from '../screens/checklist/ItemEditScreen';
import DamageReportScreen from '../screens/evidence/DamageReportScreen';
import EvidenceScreen from '../screens/evidence/EvidenceScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import OutboxScreen from '../screens/inbox/OutboxScreen';
import IssueEditScreen from '../screens/issues/IssueEditScreen';
import IssuesScreen from '../screens/issues/IssuesScreen';
import DeletedPropertiesScreen from '../screens/properties/DeletedPropertiesScreen';
import PropertiesScreen from '../screens/properties/PropertiesScreen';
import PropertyEditScreen from '../screens/properties/PropertyEditScreen';
import PropertyScreen from '../screens/properties/PropertyScreen';
import TurnoverPlanScreen from '../screens/properties/TurnoverPlanScreen';
import TurnoverReviewScreen from '../screens/review/TurnoverReviewScreen';
import CaptureScreen from '../screens/run/CaptureScreen';
import ReferenceCameraScreen from '../screens/run/ReferenceCameraScreen';
import ReportCameraScreen from '../screens/run/ReportCameraScreen';
import TurnoverRunScreen from '../screens/run/TurnoverRunScreen';
import AccountDeleteScreen from '../screens/settings/AccountDeleteScreen';
import PasswordChangeScreen from '../screens/settings/PasswordChangeScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import WorkspaceEditScreen from '../screens/settings/WorkspaceEditScreen';
import InviteScreen from '../screens/team/InviteScreen';
import MemberScreen from '../screens/team/MemberScreen';
import TeamScreen from '../screens/team/TeamScreen';
import WorkspacesScreen from '../screens/team/WorkspacesScreen';

// A route's `right` is one of core's; without one, every member has the route.
// Its title is `common.screen.<name>`, and `path` is its deep link.

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', headerShown: false },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
  { name: 'PasswordReset', component: PasswordResetScreen, path: 'reset' },
];

export const TAB_ROUTES = [
  { name: 'Properties', component: PropertiesScreen, path: '', icon: 'home' },
  { name: 'Issues', component: IssuesScreen, path: 'issues', icon: 'alert-circle' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox', icon: 'notifications' },
  { name: 'Team', component: TeamScreen, path: 'team', icon: 'people', right: 'manage' },
  { name: 'Settings', component: SettingsScreen, path: 'settings', icon: 'settings' },
];

export const WORKSPACE_ROUTES = [
  {
    name: 'Property',
    component: PropertyScreen,
    path: 'property/:propertyId',
    screens: {
      PropertyChecklist: 'checklist',
      PropertyTurnovers: 'turnovers',
      PropertyIssues: 'issues',
    },
  },
  { name: 'PropertyEdit', component: PropertyEditScreen, path: 'edit-property', right: 'manage' },
  {
    name: 'DeletedProperties',
    component: DeletedPropertiesScreen,
    path: 'deleted',
    right: 'manage',
  },
  {
    name: 'ChecklistBuilder',
    component: ChecklistBuilderScreen,
    path: 'checklist/:propertyId',
    right: 'manage',
  },
  { name: 'ItemEdit', component: ItemEditScreen, path: 'edit-item', right: 'manage' },
  { name: 'TurnoverPlan', component: TurnoverPlanScreen, path: 'plan', right: 'manage' },
  { name: 'TurnoverRun', component: TurnoverRunScreen, path: 'run/:turnoverId' },
  { name: 'Capture', component: CaptureScreen, path: 'camera/:turnoverId', headerShown: false },
  { name: 'ReportCamera', component: ReportCameraScreen, path: 'report', headerShown: false },
  {
    name: 'ReferenceCamera',
    component: ReferenceCameraScreen,
    path: 'references/:propertyId',
    headerShown: false,
    right: 'manage',
  },
  {
    name: 'TurnoverReview',
    component: TurnoverReviewScreen,
    path: 'review/:turnoverId',
    right: 'review',
  },
  { name: 'Evidence', component: EvidenceScreen, path: 'evidence/:turnoverId' },
  { name: 'DamageReport', component: DamageReportScreen, path: 'damage/:issueId', right: 'manage' },
  { name: 'IssueEdit', component: IssueEditScreen, path: 'edit-issue' },
  { name: 'Invite', component: InviteScreen, path: 'new-member', right: 'manage' },
  { name: 'Member', component: MemberScreen, path: 'member/:memberId', right: 'manage' },
  { name: 'WorkspaceEdit', component: WorkspaceEditScreen, path: 'workspace', right: 'manage' },
];

// These need an account but no workspace.
export const ACCOUNT_ROUTES = [
  { name: 'Workspaces', component: WorkspacesScreen, path: 'workspaces' },
  { name: 'AccountSettings', component: SettingsScreen, path: 'my-settings' },
  { name: 'Outbox', component: OutboxScreen, path: 'not-sent' },
  { name: 'PasswordChange', component: PasswordChangeScreen, path: 'password' },
  { name: 'AccountDelete', component: AccountDeleteScreen, path: 'delete-account' },
];

export const routesFor = (member, routes) =>
  routes.filter(({ right }) => !right || can(member, right));

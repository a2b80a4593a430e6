import { replies, requests } from '#core';
import { changePassword, resetPassword, signIn, signOut } from './accounts.js';
import { deleteAccount } from './deleteAccount.js';
import { findInvite } from './invites.js';
import { renameAccount } from './renameAccount.js';
import { signUp } from './signUp.js';

const authRoutes = async (app) => {
  const open = (summary, body) => ({
    schema: { summary, body, response: { 200: replies.signedIn } },
  });
  const signedIn = (summary, body, reply = replies.done) => ({
    onRequest: app.authenticate,
    schema: { summary, ...(body && { body }), response: { 200: reply } },
  });
  const run = (action) => (request) => action(app, request);

  app.post('/auth/signup', open('Create an account', requests.signUp), run(signUp));
  app.post('/auth/signin', open('Sign in', requests.signIn), run(signIn));
  app.post(
    '/auth/reset',
    open("Set a new password with the operator's code", requests.resetPassword),
    run(resetPassword),
  );
  app.post('/auth/signout', signedIn('Revoke this token'), run(signOut));
  app.post(
    '/auth/password',
    signedIn('Change the password and revoke the other tokens', requests.changePassword),
    run(changePassword),
  );
  app.patch(
    '/account',
    signedIn(
      'Change the name, in the account and its workspaces',
      requests.renameAccount,
      replies.account,
    ),
    run(renameAccount),
  );
  app.delete(
    '/account',
    signedIn('Delete the account and anonymise its work', requests.deleteAccount),
    run(deleteAccount),
  );
  app.post(
    '/invites/find',
    signedIn("Find one of the user's invites by its code", requests.findInvite, replies.invite),
    run(findInvite),
  );
};

export default authRoutes;

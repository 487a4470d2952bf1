export async function account({ phone, parent, press, field, dismiss, stop }) {
  await phone.launch();
  await stop('welcome', 'auth:welcome.tagline');
  await press('auth:welcome.language');
  await stop('languages');
  await dismiss();

  await press('auth:welcome.signUp');
  await stop('sign-up', 'auth:signUp.intro');
  await field('auth:fields.email').fill('maryam@');
  await press('auth:signUp.submit');
  await stop('sign-up-mistakes', 'errors:problems.bad_email');
  await press('auth:signUp.privacy');
  await stop('privacy', 'privacy:intro');
  await press('actions.back');

  await press('auth:signUp.toSignIn');
  await field('auth:fields.email').fill(parent.email);
  await field('auth:fields.password').fill('not the password');
  await press('auth:signIn.submit');
  await stop('sign-in-refused', 'errors:codes.invalid_credentials');
  await press('auth:signIn.forgot');
  await stop('forgot-password', 'auth:reset.intro');
  await press('auth:code.send');
  await stop('reset-code', 'auth:reset.codeTitle');
}

export async function settings({ page, phone, parent, press, button, tab, field, dismiss, stop }) {
  await parent.addStory();
  await parent.buy('pack_10');
  await phone.launch(parent);
  await tab('settings');
  await stop('settings', 'settings:signedInAs');
  await press('settings:narrator');
  await stop('narrator', 'voices.warm.description');
  await dismiss();

  await press('settings:getCredits');
  await stop('store', 'store:history.reasons.purchase');
  await button('store:restore').evaluate((restore) => restore.scrollIntoView());
  await stop('store-history');
  await press('actions.back');

  await press('settings:password.title');
  await stop('change-password', 'settings:password.intro');
  await press('actions.back');
  await press('settings:signOut.action');
  await stop('sign-out', 'settings:signOut.message');
  await dismiss('actions.cancel');
  await press('settings:delete.action');
  await page.getByRole('dialog').waitFor();
  await stop('delete-account');
  await dismiss('actions.cancel');

  await press('settings:email.title');
  await stop('change-email', 'settings:email.intro');
  await field('auth:fields.newEmail').fill(`new-${parent.email}`);
  await field('auth:fields.currentPassword').fill(parent.password);
  await press('auth:code.send');
  await stop('change-email-code', 'settings:email.submit');
}

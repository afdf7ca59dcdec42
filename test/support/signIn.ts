/** Goes through the sign-in screen, which must already be open, as an existing member. */
export async function signInAs(app, server, { email }) {
  await app.field('E-mail address').fill(email);
  await app.push('Send code');
  await app.sees('Check your e-mail');
  const [code] = server.mails.findLast(mail => mail.to === email).text.match(/\d{6}/);
  await app.field('Sign-in code').fill(code);
}

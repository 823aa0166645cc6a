/** The form posts to the page's own address, which carries the app's request. */
export const ACCOUNT_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in for Google</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  form { display: grid; gap: 12px; max-width: 360px; margin: 48px auto; padding: 0 16px }
  h1, p { margin: 0 }
  input, button { min-height: 48px; padding: 0 12px; border: 1px solid #8b929e; border-radius: 12px; font: inherit }
  button { border: 0; color: #fff; background: #1d61e7; font-weight: bold }
</style>
<form method="post">
  <h1>Stand-in for Google</h1>
  <p>This page belongs to the development server. It vouches for any address.</p>
  <label for="email">E-mail address</label>
  <input id="email" name="email" type="email" value="google-user@kayoeru.test" required>
  <button>Continue</button>
</form>
`;

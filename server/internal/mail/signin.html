<!doctype html>
<html lang="en">
  <body
    style="
      margin: 0;
      padding: 32px 24px;
      font:
        16px/1.45 Inter,
        Helvetica,
        Arial,
        sans-serif;
    "
  >
    <h1 style="margin: 0 0 16px; font-size: 20px">Your Quintet sign-in code</h1>
    <p style="margin: 0 0 16px; font-size: 34px; font-weight: bold; letter-spacing: 0.2em">
      {{.Code}}
    </p>
    <p>It works once, within {{.LifetimeMinutes}} minutes.</p>
    <p>If you didn't ask for it, you can ignore this email. Nobody can sign in without the code.</p>
  </body>
</html>

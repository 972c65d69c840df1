{{define "title"}}Delete your account{{end}}

{{define "main"}}
<h1>Delete your account</h1>
<p>
  This removes your profile, check-ins, favourites, photos, points and friends at once. It can't be undone. Crawls you
  organised pass to another member, and finished results keep an anonymous "Deleted user" row.
</p>
{{if .Page.IsCodeSent}}
<form method="post" action="/delete-account/confirm">
  <p>We sent a six-digit code to <strong>{{.Page.Email}}</strong>.</p>
  <input type="hidden" name="email" value="{{.Page.Email}}" />
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required />
  {{with .Page.Error}}<p class="error" role="alert">{{.}}</p>{{end}}
  <button class="button danger">Delete my account for good</button>
  <a class="button" href="/delete-account">Start again</a>
</form>
{{else}}
<h2>In the app</h2>
<p>Open <strong>Profile</strong>, then <strong>Settings</strong>, then <strong>Delete account</strong>.</p>
<h2>Without the app</h2>
<p>We'll email you a code to check that it's you. If you hid your email with Apple, enter the address that Apple made for Hopline.</p>
<form method="post" action="/delete-account">
  <label for="email">Email address</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{.Page.Email}}" required />
  {{with .Page.Error}}<p class="error" role="alert">{{.}}</p>{{end}}
  <button class="button primary">Email me a code</button>
</form>
{{end}}
{{end}}

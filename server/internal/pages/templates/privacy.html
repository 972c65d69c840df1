{{define "title"}}Privacy{{end}}

{{define "main"}}
<h1>Privacy</h1>
<p>Hopline keeps what it needs to run your nights out. There are no adverts and no analytics, and we don't sell your data.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Your account:</strong> email address or Apple sign-in, date of birth, country, username, display name and avatar.</li>
  <li><strong>What you do:</strong> crawls, check-ins, scores, points, favourites, tag votes, added bars, photos, friends, blocks and reports.</li>
  <li><strong>Where you check in:</strong> your position at the moment you tap, to confirm that you're at the bar.</li>
  <li><strong>Your live position,</strong> only if you turn sharing on and only during a live crawl. It's deleted when the crawl ends or you turn sharing off.</li>
</ul>
<p>Your position is also sent when you look for bars nearby, and isn't kept. Location data and other metadata are removed from every photo.</p>

<h2>Who sees it</h2>
<ul>
  <li><strong>Only you:</strong> your email address, date of birth and check-in coordinates.</li>
  <li><strong>Your friends:</strong> the bars you check in at, your results, points and photos, and your live position in a crawl you share.</li>
  <li><strong>People in a crawl with you:</strong> your name, avatar, and your check-ins, scores and photos in that crawl.</li>
  <li><strong>Anyone who knows your username, or has the link to a crawl you organise:</strong> your name and avatar.</li>
</ul>
<p>Blocking someone hides your activity, photos and position from them, and theirs from you.</p>

<h2>Other companies</h2>
<p>
  Our hosting, storage and email providers handle data on our behalf. Apple is involved if you sign in with Apple. The map is
  drawn by Apple or Google, depending on your phone. If the app crashes, Google's Firebase Crashlytics receives a technical
  report without your name, email address or location.
</p>

<h2>How long we keep it</h2>
<p>Your data stays until you delete your account. Notifications are removed after 90 days.</p>

<h2>Your choices</h2>
<p>
  In Settings you can edit your profile, turn location sharing off and export your data. You can
  <a href="/delete-account">delete your account</a> at any time. For anything else, write to
  <a href="mailto:{{.Site.ContactEmail}}">{{.Site.ContactEmail}}</a>.
</p>
{{end}}

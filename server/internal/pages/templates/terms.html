{{define "title"}}Terms{{end}}

{{define "main"}}
<h1>Terms</h1>
<p>By using Hopline you agree to these terms.</p>

<h2>Who can use Hopline</h2>
<p>You must be at least 18, and of legal drinking age where you are. Follow the local law and each venue's rules.</p>

<h2>Look after each other</h2>
<p>
  No part of Hopline needs alcohol. Any drink counts in pub golf, water too, and nothing times your drinking. Don't pressure anyone
  to drink, don't set dangerous challenges, and never drink and drive. You take part at your own risk.
</p>

<h2>What you post</h2>
<p>
  Your photos and words stay yours. You let us store them and show them to the people you share them with. Post only what you have
  the right to post, and ask before you photograph someone.
</p>
<p>
  We don't tolerate harassment, hate, sexual or illegal content, or spam. You can report a person, bar or photo and block anyone in
  the app. We may remove content or close an account that breaks these terms.
</p>

<h2>Maps and opening hours</h2>
<p>
  Bars, hours and routes can be wrong or out of date, so watch the street rather than the screen. Map data is
  <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>, under the ODbL. Place names are from
  <a href="https://www.geonames.org">GeoNames</a>, under CC BY 4.0.
</p>

<h2>The service</h2>
<p>
  Hopline is provided as it is, and may change or be unavailable at times. Points have no cash value. Nothing here limits the rights
  that the law gives you. You can leave at any time by <a href="/delete-account">deleting your account</a>.
</p>

<h2>Contact</h2>
<p><a href="mailto:{{.Site.ContactEmail}}">{{.Site.ContactEmail}}</a></p>
{{end}}

{{define "title"}}Contact{{end}}

{{define "main"}}
<h1>Contact</h1>
<p>Questions, problems and requests about your data all go to <strong>{{.Site.ContactEmail}}</strong>.</p>
<a class="button primary" href="mailto:{{.Site.ContactEmail}}">Write to us</a>
<h2>Something shouldn't be here?</h2>
<p>Tap Report on a person, bar or photo in the app, and it comes straight to us. You can also block anyone from their profile.</p>
<h2>In an emergency</h2>
<p>This inbox isn't watched around the clock. Call your local emergency number.</p>
{{end}}

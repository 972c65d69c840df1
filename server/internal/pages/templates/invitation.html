{{define "title"}}{{.Crawl.Title}}{{end}}

{{define "head"}}
<meta name="robots" content="noindex" />
<meta property="og:site_name" content="Hopline" />
<meta property="og:title" content="{{.Crawl.Title}}" />
<meta property="og:description" content="Join {{.Crawl.Organiser.DisplayName}} on Hopline." />
{{end}}

{{define "main"}}
<p><strong><bdi>{{.Page.Crawl.Organiser.DisplayName}}</bdi></strong> invites you to</p>
<h1><bdi>{{.Page.Crawl.Title}}</bdi></h1>
<ul class="tags">
  <li class="time">{{.Page.StartLabel}}</li>
  <li>{{.Page.ModeLabel}}</li>
  <li>{{.Page.Crawl.StopCount}} stops</li>
  <li>{{.Page.Crawl.ParticipantCount}} going</li>
</ul>
<div class="card">
  <p>Join code</p>
  <p class="code">{{.Page.JoinCode}}</p>
</div>
<a class="button primary" href="hopline://join/{{.Page.JoinCode}}">Open in Hopline</a>
<h2>New to Hopline?</h2>
<p>Install the app, then tap this link again or enter the code in the Crawls tab. For adults of legal drinking age.</p>
{{with .Site.AppStoreURL}}<a class="button" href="{{.}}">Get it for iPhone</a>{{end}}
{{with .Site.PlayStoreURL}}<a class="button" href="{{.}}">Get it for Android</a>{{end}}
{{end}}

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#201925" />
    <title>{{template "title" .Page}} · Hopline</title>
    {{block "head" .Page}}{{end}}
    <link rel="icon" href="/static/mark.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header><img src="/static/mark.svg" alt="" width="48" height="24" />Hopline</header>
    <main>{{template "main" .}}</main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
      <a href="/contact">Contact</a>
    </footer>
  </body>
</html>

{{define "title"}}{{.Title}}{{end}}

{{define "main"}}
<h1>{{.Page.Title}}</h1>
<p>{{.Page.Text}}</p>
{{end}}

@font-face { font-family: Montserrat; font-weight: 500; font-display: swap; src: url(montserrat-500.woff2); }
@font-face { font-family: Montserrat; font-weight: 700; font-display: swap; src: url(montserrat-700.woff2); }

:root {
  color-scheme: dark;
  --background: #201925;
  --surface: #2a1e30;
  --surface-raised: #35263d;
  --border: #ffffff14;
  --text: #ffffff;
  --text-muted: #b8a5c4;
  --text-accent: #d394f5;
  --success: #4ecdc4;
  --danger: #ff6b6b;
}

* { box-sizing: border-box; }

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 20px 8px;
  background: var(--background);
  color: var(--text-muted);
  font: 500 1rem/1.55 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; align-items: center; gap: 10px; color: var(--text); font-size: 1.5rem; font-weight: 700; }
main { flex: 1; padding: 32px 0; }
footer { display: flex; flex-wrap: wrap; gap: 0 20px; border-top: 1px solid var(--border); font-size: 0.875rem; }
footer a { padding: 12px 0; text-decoration: none; }
h1 { margin: 0 0 12px; color: var(--text); font-size: 1.75rem; line-height: 1.2; }
h2 { margin: 28px 0 8px; color: var(--text); font-size: 1.125rem; }
p { margin: 0 0 12px; }
ul { margin: 0 0 12px; padding-left: 20px; }
li { margin-bottom: 8px; }
a { color: var(--text-accent); }
strong { color: var(--text); }
:focus-visible { outline: 2px solid var(--text-accent); outline-offset: 2px; }

label { display: block; margin: 20px 0 8px; color: var(--text); font-size: 0.875rem; font-weight: 700; }
input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--text-muted);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.primary { border: 0; background: linear-gradient(90deg, #b82ad1, #9333ea); box-shadow: 0 6px 24px #cc31e840; }
.button.danger { background: var(--danger); color: var(--background); }

.card { margin: 24px 0; padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); text-align: center; }
.card p { margin: 0; font-size: 0.875rem; }
.card .code { color: var(--text); font-size: clamp(1.5rem, 8.5vw, 2.25rem); font-weight: 700; letter-spacing: 0.12em; user-select: all; }
.tags { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }
.tags li { margin: 0; padding: 4px 10px; border-radius: 6px; background: #d394f524; color: var(--text-accent); font-size: 0.875rem; font-weight: 700; }
.tags .time { background: #4ecdc424; color: var(--success); }
.error { margin-top: 8px; color: var(--danger); font-size: 0.875rem; }

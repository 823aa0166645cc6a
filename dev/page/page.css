:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #09090b);
  --surface: light-dark(#f8f9fa, #18181b);
  --text: light-dark(#111827, #fafafa);
  --muted: light-dark(#686f7d, #a1a1aa);
  --hairline: 1px solid light-dark(#e5e7eb, #303036);
  --ink: light-dark(#1d61e7, #7fb0ff);
  font:
    15px/1.5 'Noto Sans JP',
    system-ui,
    sans-serif;
}
.available,
.newcomer {
  --ink: light-dark(#047857, #5edda8);
}
.full,
.family {
  --ink: light-dark(#be123c, #fd9aab);
}
.unknown {
  --ink: light-dark(#4b5563, #c4c4cc);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  justify-content: center;
  align-items: start;
  gap: 56px;
  padding: 0 16px;
  color: var(--text);
  background: var(--surface);
}
main {
  display: grid;
  flex: 0 1 640px;
  gap: 28px;
  min-width: 0;
  padding: 40px 0 80px;
}
section {
  display: grid;
  gap: 12px;
}
h1,
.head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}
h2 {
  flex: auto;
  font-size: 17px;
}
p,
small {
  color: var(--muted);
}
a {
  color: var(--ink);
}

.badge,
.tile,
button {
  border: 0;
  border-radius: 12px;
  color: var(--ink);
  background: color-mix(in srgb, var(--ink) 9%, var(--page));
  font: inherit;
  font-size: 13px;
  font-weight: bold;
}
.badge {
  padding: 2px 8px;
}
.tile {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  margin-bottom: 8px;
  font-size: 17px;
}
button {
  min-width: 84px;
  min-height: 44px;
  padding: 0 14px;
  cursor: pointer;
  &:hover {
    outline: 2px solid var(--ink);
  }
  &:active {
    opacity: 0.6;
  }
}
.reopen {
  color: #fff;
  background: #1d61e7;
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 12px;
}
.card,
.login {
  border: var(--hairline);
  border-radius: 16px;
  color: inherit;
  background: var(--page);
  font: inherit;
}
.login {
  display: grid;
  align-content: start;
  padding: 16px;
  text-align: start;
}

summary,
li,
pre,
.empty {
  padding: 12px 16px;
}
summary {
  cursor: pointer;
}
details + details,
li,
pre {
  border-top: var(--hairline);
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-block: 6px;
  & div {
    flex: 1 0 160px;
  }
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

output span {
  position: fixed;
  bottom: 24px;
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--page);
  background: var(--text);
  pointer-events: none;
  animation: fade 0.3s 5s forwards;
}
@keyframes fade {
  to {
    opacity: 0;
  }
}

aside {
  position: sticky;
  top: 0;
  padding-top: 20px;
  @media (width < 1000px) {
    display: none;
  }
}
iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid light-dark(#111827, #3f3f46);
  border-radius: 36px;
  background: var(--page);
}

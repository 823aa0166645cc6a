html {
  --main: oklch(40% 0.1 var(--hue));
  --tint: oklch(96% 0.02 var(--hue));
  --line: oklch(88% 0.02 var(--hue));
}
body {
  margin: 0;
  min-height: 100vh;
  display: flex;
  flex-direction: column;
  color: #1f2328;
  background: #fff;
  font:
    15px/1.8 'Hiragino Sans',
    'Noto Sans CJK JP',
    sans-serif;
}
a {
  color: var(--main);
}
h1 {
  font-size: 21px;
  line-height: 1.5;
}
h2 {
  font-size: 18px;
}
time,
.note,
.rows dt {
  color: #59636e;
  font-size: 13px;
}
main {
  flex: 1;
  box-sizing: border-box;
  width: min(100%, 760px);
  margin: 0 auto;
  padding: 8px 18px 40px;
}
footer {
  padding: 20px 18px;
  background: var(--tint);
  font-size: 12px;
  text-align: center;
}

.school {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 18px;
  font-size: 18px;
  font-weight: bold;
  line-height: 1.3;
  text-decoration: none;
}
.crest {
  flex: none;
  width: 38px;
  border-radius: 4px 4px 50% 50%;
  color: #fff;
  background: var(--main);
  line-height: 42px;
  text-align: center;
}
nav {
  display: flex;
  justify-content: space-evenly;
  background: var(--main);
  a {
    padding: 11px 6px;
    color: #fff;
    font-size: 13px;
    text-decoration: none;
  }
}
.hero {
  margin: -8px -18px 24px;
  padding-top: 28px;
  background: linear-gradient(var(--tint), var(--line));
  text-align: center;
  h1 {
    color: var(--main);
    font-size: 25px;
    letter-spacing: 0.08em;
  }
  svg {
    display: block;
    margin-top: 28px;
    fill: var(--main);
  }
  .light {
    fill: var(--tint);
  }
  .windows {
    stroke: var(--tint);
    stroke-width: 9;
    stroke-dasharray: 12 6;
  }
}
.button {
  display: inline-block;
  padding: 9px 22px;
  border-radius: 4px;
  color: #fff;
  background: var(--main);
  font-weight: bold;
  text-decoration: none;
}
.badge {
  display: inline-block;
  padding: 0 10px;
  border-radius: 4px;
  color: #fff;
  background: #59636e;
  font: bold 12px/24px sans-serif;
  vertical-align: middle;
  &.available {
    background: #1a7f37;
  }
  &.full {
    background: #c62828;
  }
}
.card {
  margin: 16px 0;
  padding: 18px;
  border: 1px solid var(--line);
  border-radius: 14px;
}
.facts {
  display: grid;
  grid-template-columns: 4.5em 1fr;
  gap: 4px 10px;
  dt {
    color: var(--main);
    font-weight: bold;
  }
  dd {
    margin: 0;
  }
}
.rows {
  margin: 0;
  padding: 0;
  list-style: none;
  > :not(dt) {
    margin: 0 0 12px;
    padding-bottom: 12px;
    border-bottom: 1px solid var(--line);
  }
  time {
    display: block;
  }
  h3 {
    margin: 0;
    font-size: 15px;
  }
  a {
    text-decoration: none;
  }
}

.layout-cards {
  .crest,
  .button {
    border-radius: 24px;
  }
  .day {
    display: inline;
    margin-right: 8px;
    color: var(--main);
    font-size: 26px;
    font-weight: bold;
    vertical-align: middle;
  }
  .card h2 {
    margin: 0;
  }
}
.layout-table {
  .wide {
    overflow-x: auto;
  }
  table {
    border-collapse: collapse;
    font-size: 13px;
    white-space: nowrap;
  }
  th,
  td {
    padding: 8px 10px;
    border: 1px solid var(--line);
  }
  th {
    background: var(--tint);
  }
}
.layout-definitions {
  font-family: 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif;
  .school {
    justify-content: center;
  }
  h2 {
    margin-top: 32px;
    border-bottom: 3px double var(--main);
  }
}
.layout-notices {
  main > :is(h1, h2) {
    padding: 4px 12px;
    border-left: 6px solid var(--main);
    background: var(--tint);
  }
  .notice {
    padding-bottom: 16px;
    border-bottom: 1px dashed var(--main);
  }
  .rows a {
    text-decoration: underline;
  }
}

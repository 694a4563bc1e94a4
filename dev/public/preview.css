main {
  flex: 1;
  overflow: auto;
  padding: 16px 20px;
  background: #34313a;
  color: var(--text);
  font:
    15px/1.4 var(--regular),
    sans-serif;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
  padding: 0;
  font: inherit;
  list-style: none;
}
h1,
h2 {
  font:
    22px/1.3 var(--serif),
    serif;
}
h3,
p {
  color: var(--textMuted);
}
[role='alert'] {
  color: var(--danger);
}
header,
.panes {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 28px;
}
header {
  align-items: baseline;
  margin-bottom: 16px;
}
.pane {
  display: flex;
  gap: 16px;
  height: clamp(568px, 100vh - 80px, 844px);
}
.pane:first-child {
  flex-direction: row-reverse;
}
iframe {
  width: 390px;
  border: 0;
  border-radius: 44px;
  background: var(--background);
}
aside,
.card,
.actions {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
aside {
  width: 196px;
}
.actions {
  gap: 8px;
}
.card {
  padding: 14px;
  border-radius: 18px;
  background: var(--surface);
}
.records {
  overflow: auto;
  overflow-wrap: anywhere;
}
ul:empty::after {
  content: '—';
  color: var(--inputBorder);
}
button {
  padding: 8px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  color: var(--accent);
}
.notification {
  width: 100%;
  margin-top: 4px;
  background: var(--accentSurface);
  color: var(--accent);
}
[role='switch'] {
  display: flex;
  justify-content: space-between;
  padding: 0;
}
[role='switch']::after {
  content: '';
  width: 36px;
  height: 21px;
  border-radius: 11px;
  background: radial-gradient(circle at 11px, var(--textMuted) 7px, var(--divider) 8px);
}
[aria-checked='true']::after {
  background: radial-gradient(circle at 25px, var(--onAccent) 7px, var(--accent) 8px);
}

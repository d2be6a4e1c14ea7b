:root {
  --accent: #4f46e5;
  --background: #f8fafc;
  --surface: #fff;
  --raised: #f1f5f9;
  --text: #0f172a;
  --muted: #475569;
  --border: #dbeafe;
  --input-border: #94a3b8;
  --success: #047857;
  --warning: #92400e;
  --danger: #be123c;
  color-scheme: only light;
}
[data-accent='teal'] {
  --accent: #0f766e;
}
[data-accent='blue'] {
  --accent: #1d4ed8;
}
[data-accent='plum'] {
  --accent: #7e22ce;
}
[data-accent='rust'] {
  --accent: #b43c0b;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 18px max(20px, 50% - 260px);
  background: var(--accent);
  color: var(--surface);
}
header img {
  width: 48px;
  height: 48px;
  border-radius: 50%;
  object-fit: cover;
}
h1,
h2 {
  font-size: 19px;
}
h1 {
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
main,
.card,
footer {
  display: grid;
  gap: 14px;
  padding: 16px;
}
main {
  max-width: 560px;
  margin: auto;
}
footer {
  color: var(--muted);
  font-size: 12px;
  text-align: center;
}

.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px #0f172a0d;
}
.label {
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.caption,
small {
  color: var(--muted);
  font-size: 13px;
}
.figure {
  color: var(--accent);
  font-size: 30px;
  font-weight: 800;
}
.credit {
  color: var(--success);
}
.comment {
  white-space: pre-wrap;
}
.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}
.row > :last-child {
  flex: none;
}
article {
  padding-bottom: 14px;
  border-bottom: 1px solid var(--border);
}
.line {
  margin-top: 6px;
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--raised);
  font-size: 13px;
}
mark {
  display: inline-block;
  padding: 0 6px;
  border-radius: 6px;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: #ffe4e6;
  color: var(--danger);
}
.notice h2 {
  font-size: 16px;
}
.requested {
  background: var(--raised);
  color: var(--muted);
}
.signed {
  background: #d1fae5;
  color: var(--success);
}
.disputed,
.alreadyAnswered,
mark {
  background: #fef3c7;
  color: var(--warning);
}
.closed {
  padding: 48px 24px;
  background: var(--surface);
  color: var(--text);
  text-align: center;
}

input,
textarea,
canvas,
.signature {
  display: block;
  width: 100%;
  margin: 4px 0;
  border: 1px solid var(--input-border);
  border-radius: 12px;
}
input,
textarea {
  padding: 14px;
  font: inherit;
  font-size: 16px;
}
canvas {
  border-style: dashed;
}
button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 700;
}
button:active,
button:disabled {
  opacity: 0.6;
}
[type='submit'] {
  min-height: 56px;
  border-radius: 12px;
}
.segments {
  display: grid;
  grid-template-columns: 1fr 1fr;
  border-radius: 12px;
  background: var(--raised);
}
.segments input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
.segments span {
  display: grid;
  place-items: center;
  height: 100%;
  min-height: 44px;
  border-radius: 12px;
  font-size: 14px;
  font-weight: 600;
  text-align: center;
}
[type='submit'],
:checked + span {
  background: var(--accent);
  color: var(--surface);
}
:focus-visible + span {
  outline: 2px solid var(--text);
}

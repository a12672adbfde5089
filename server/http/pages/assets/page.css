body {
  margin: 0;
  background: #f8f9fa;
  color: #0a0a0a;
  font:
    16px/1.5 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 1040px;
  margin: auto;
  padding: 24px 16px;
}
h1 {
  margin: 0 0 16px;
  font-size: 28px;
  line-height: 1.2;
}
h2,
.caption {
  margin: 0;
  color: #4b5563;
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
h2 {
  margin-bottom: 8px;
}
dl,
dd,
ul {
  margin: 0;
  padding: 0;
}
dt,
.aside {
  color: #4b5563;
}
dt {
  flex: none;
}
dd {
  flex: 1;
  font-weight: 700;
  text-align: right;
}
time {
  flex: none;
  font-family: 'JetBrains Mono', ui-monospace, monospace;
  font-weight: 700;
}
.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
  gap: 12px;
}
.card {
  max-width: 480px;
  padding: 16px;
  border: 1px solid #e5e7eb;
  border-radius: 12px;
  background: #fff;
}
.line {
  display: flex;
  gap: 12px;
  padding: 8px 0;
  border-top: 1px solid #e5e7eb;
}
.line b {
  flex: none;
  margin-left: auto;
  color: #047857;
}
.line .full {
  color: #b91c1c;
}
.qr {
  display: block;
  width: 232px;
  margin: 0 auto 8px;
  image-rendering: pixelated;
}
.notice {
  max-width: 488px;
  padding: 12px;
  border: 1px solid;
  border-radius: 8px;
  background: #fffbeb;
  color: #92400e;
  font-weight: 700;
}

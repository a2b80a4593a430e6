* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 720px;
  margin: auto;
  padding: 16px;
  background: #f8fafc;
  color: #0f172a;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
article,
figure,
figcaption {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
h1 {
  font-size: 28px;
  line-height: 1.15;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 16px;
}
h1,
h2,
.kind {
  font-weight: 800;
}
a,
summary,
.kind {
  color: #0369a1;
}
img {
  display: block;
  width: 100%;
  height: auto;
  max-height: 80vh;
  border-radius: 8px;
  background: #f1f5f9;
  object-fit: contain;
}
dl {
  display: grid;
  grid-template-columns: fit-content(38%) minmax(0, 1fr);
  gap: 4px 12px;
  font-size: 14px;
}
dt {
  overflow-wrap: break-word;
}
dt,
.quiet {
  color: #475569;
  font-size: 14px;
}
ul {
  padding-left: 20px;
}
summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}
figcaption {
  gap: 4px;
  font-size: 14px;
}
code {
  font-size: 12px;
}
.room {
  margin-top: 14px;
}
.card {
  padding: 12px;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
  background: #fff;
}
.row,
nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
}
nav {
  flex-wrap: wrap;
  justify-content: start;
  gap: 0 18px;
}
.row a,
nav a {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  font-weight: 600;
}
.pill {
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  background: #e2e8f0;
  font-size: 13px;
  font-weight: 700;
}
.note {
  padding: 8px;
  border-radius: 8px;
  font-size: 14px;
}
.sealed,
.ok {
  border-color: #bbf7d0;
  background: #f0fdf4;
  color: #166534;
}
.note,
.pending {
  background: #fffbeb;
  color: #92400e;
}
.broken,
.flagged {
  border-color: #fecaca;
  background: #fef2f2;
  color: #991b1b;
}

@font-face {
  font-family: Inter;
  src: url(fonts/400Regular/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(fonts/600SemiBold/Inter_600SemiBold.ttf);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--navy);
  color: var(--ink);
  font:
    15px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  min-height: calc(100vh - 92px);
  border-radius: 24px 24px 0 0;
  background: var(--sheet);
}
h1 {
  color: var(--white);
  font-size: 22px;
}
h2 {
  color: var(--ink-muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h3 {
  font-size: 16px;
}
a {
  justify-self: start;
  color: var(--action);
}
dl {
  display: grid;
  grid-template-columns: 76px 1fr;
  align-items: baseline;
  gap: 8px;
}
dt,
.note,
.empty,
.card header {
  color: var(--ink-secondary);
  font-size: 13px;
}
.top,
.columns {
  max-width: 1080px;
  margin: auto;
  padding: 20px 14px;
}
.top,
.card header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.top {
  color: var(--on-navy);
}
.mark {
  flex: 0 0 48px;
  height: 48px;
  padding: 11px;
  border-radius: 14px;
  background: var(--hero);
  fill: var(--bell);
}
.columns {
  display: grid;
  gap: 24px;
  @media (width >= 800px) {
    grid-template-columns: 1fr 350px;
  }
}
.card {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
#messages:has(article) + .empty {
  display: none;
}
.to {
  flex: 1;
}
.words {
  white-space: pre-wrap;
}
.qr {
  width: 140px;
}
.pill {
  padding: 2px 10px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--info);
  font-size: 11px;
  font-weight: 600;
  text-transform: uppercase;
  &.Text {
    color: var(--success);
  }
  &.Push {
    color: var(--tab);
  }
}
.copy {
  padding: 3px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--action-tint);
  color: var(--info);
  font: inherit;
  font-weight: 600;
  text-align: left;
  cursor: copy;
  user-select: text;
  &.copied::after {
    content: ' · Copied';
    font-weight: 400;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin-inline: auto;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
svg {
  display: block;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 0 20px 16px;
}
footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  background: var(--page);
  text-align: center;
}
h1,
.price {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.4;
}
h2 {
  margin-bottom: 4px;
  font-size: 1.125rem;
}
dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
dd {
  font-weight: 600;
}
.logo svg {
  width: 40px;
  border-radius: 12px;
}
.language-switch {
  flex: none;
  margin-inline-start: auto;
  padding: 12px;
  border-radius: 22px;
  font-size: 0.875rem;
  background: var(--accentTint);
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
.muted {
  color: var(--muted);
}
.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}
.price {
  margin-top: 4px;
  color: var(--accent);
}
.gallery {
  display: flex;
  gap: 8px;
  margin-inline: -20px;
  padding-inline: 20px;
  overflow-x: auto;
  scroll-padding-inline: 20px;
  scroll-snap-type: x mandatory;
}
.gallery img {
  flex: 1 0 94%;
  min-width: 0;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: var(--quiet);
  object-fit: cover;
  scroll-snap-align: start;
}
.plate {
  padding: 56px 20px;
  border-radius: 16px;
  background: var(--quiet);
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warningTint);
  color: var(--warning);
  font-weight: 600;
}
.description {
  white-space: pre-line;
}
.shop-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}
.shop-heading img {
  width: 64px;
  height: 64px;
  border-radius: 50%;
  object-fit: cover;
}
.licence-checked {
  color: var(--good);
  font-weight: 600;
}
.link {
  display: inline-block;
  margin-bottom: -10px;
  padding-block: 10px;
  color: var(--accent);
  font-weight: 600;
}
.opening-hours {
  grid-template-columns: 1fr max-content;
  font-size: 0.875rem;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 12px;
}
.tiles a {
  color: inherit;
  text-decoration: none;
}
.tiles strong {
  color: var(--accent);
}
.tile-image {
  display: grid;
  align-items: center;
  width: 100%;
  margin-bottom: 4px;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--quiet);
  object-fit: cover;
}
.tile-image svg {
  padding: 8px;
}
.button {
  padding: 14px 24px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: var(--onFill);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.85;
}
.not-found,
.message {
  align-items: center;
  justify-content: center;
  padding-bottom: 96px;
  text-align: center;
}
.empty-icon {
  width: 72px;
  padding: 20px;
  border-radius: 50%;
  overflow: visible;
  background: var(--accentTint);
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

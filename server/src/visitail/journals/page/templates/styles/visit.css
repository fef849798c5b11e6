.visit {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.visit .banner {
  padding: 9px 12px;
  border-radius: 12px;
}

.visit-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}
.visit-title h3 {
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.35;
}
.visit-title p {
  flex: none;
}
.visit-title .chip {
  align-self: center;
}

.duration,
.detail {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.detail {
  display: flex;
  gap: 4px;
}
.detail .icon {
  margin-top: 0.15em;
  color: var(--accent-text);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 4px 11px 4px 9px;
  border: 1px solid var(--tone-border);
  border-radius: 15px;
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.35;
}

.note {
  white-space: pre-line;
}

/* The aspect ratio of the grid fixes every tile's size before any photo has loaded. */
.photos {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-rows: minmax(0, 1fr);
  gap: 5px;
  contain: size;
}
.photos > :nth-child(1) {
  grid-area: a;
}
.photos > :nth-child(2) {
  grid-area: b;
}
.photos > :nth-child(3) {
  grid-area: c;
}
.photos > :nth-child(4) {
  grid-area: d;
}
.photos > :nth-child(5) {
  grid-area: e;
}
.photos > :nth-child(6) {
  grid-area: f;
}

.count-1 {
  grid-template-areas: 'a';
  aspect-ratio: 4 / 3;
}
.count-1.portrait {
  aspect-ratio: 7 / 8;
}
.count-2 {
  grid-template-areas: 'a b';
  aspect-ratio: 2;
}
.count-2.portrait {
  aspect-ratio: 3 / 2;
}
.count-3 {
  grid-template-areas: 'a b' 'a c';
  grid-template-columns: 4fr 3fr;
  aspect-ratio: 10 / 7;
}
.count-4 {
  grid-template-areas: 'a a a' 'a a a' 'b c d';
  aspect-ratio: 1;
}
.count-4.portrait {
  grid-template-areas: 'a a b' 'a a c' 'a a d';
}
.count-5 {
  grid-template-areas: 'a a a b b b' 'c c d d e e';
  grid-template-rows: 3fr 2fr;
  aspect-ratio: 6 / 5;
}
.count-6 {
  grid-template-areas: 'a a b' 'a a c' 'd e f';
  aspect-ratio: 1;
}

.photos li {
  position: relative;
  border-radius: 12px;
  background: var(--accent-soft-fill);
}
.photos a {
  position: absolute;
  inset: 0;
  border-radius: 12px;
  cursor: zoom-in;
}
.photos a:active {
  opacity: 0.85;
}
.photos img {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: 12px;
  object-fit: cover;
  object-position: 50% 35%;
}

.photos .placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 2px;
  padding: 4px;
  border: 2px dashed var(--tinted-border);
  background: var(--tinted-surface);
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
}
.placeholder .icon {
  width: 26px;
  height: 26px;
}

@media (min-width: 600px) {
  .visit {
    gap: 14px;
    padding: 20px;
  }
  .note {
    font-size: 1.0625rem;
  }
}

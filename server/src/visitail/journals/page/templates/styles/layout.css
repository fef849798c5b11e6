.page {
  max-width: 640px;
  margin: auto;
  padding: 20px 16px 32px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.0625rem;
  font-weight: 800;
  line-height: 1.25;
}

.logo,
.monogram {
  flex: none;
  width: 44px;
  height: 44px;
}

/* Transparent logos are usually designed for white paper. */
.logo {
  padding: 3.5px;
  border-radius: 26%;
  background: #fff;
  object-fit: contain;
}

.monogram {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--on-accent-fill);
  font-size: 17px;
}

.overline {
  margin-top: 18px;
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

header h1 {
  font-size: 2.125rem;
  font-weight: 800;
  line-height: 1.15;
}
header h1.long {
  font-size: 1.5rem;
}
header .banner {
  margin-top: 14px;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: 4px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.timeline {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin-top: 16px;
}

.day {
  display: flex;
  align-items: center;
  gap: 10px;
}
.day:not(:first-child) {
  margin-top: 10px;
}
.day h2 {
  padding: 6px 14px;
  border-radius: 18px;
  background: var(--accent-soft-fill);
  color: var(--accent-text);
  font-size: 0.9375rem;
  font-weight: 800;
}
.day::after {
  content: '';
  flex: 1;
  height: 2px;
  border-radius: 1px;
  background: var(--tinted-border);
  opacity: 0.45;
}

.zone {
  flex: none;
  order: 1;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: right;
}
.zone b {
  display: block;
  font-weight: 800;
}

/* Without a script the reader's zone is unknown, so the sitter's is always stated. */
@media (scripting: enabled) {
  .zone:not(.differs) {
    display: none;
  }
}

.pagination {
  margin-top: 20px;
  text-align: center;
}

.timeline-start {
  display: grid;
  justify-items: center;
  gap: 6px;
  color: var(--accent-text);
  font-size: 0.9375rem;
  font-weight: 700;
}
.timeline-start .icon {
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 50%;
  background: var(--accent-soft-fill);
}

.new-visit {
  position: sticky;
  top: 12px;
  z-index: 1;
  height: 0;
  text-align: center;
}
.new-visit .button {
  box-shadow: 0 6px 20px #0004;
}

footer {
  margin-top: 24px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

/* timeline.js keeps the scroll position itself, because Safari has no scroll anchoring. */
html {
  overflow-anchor: none;
}

@media (min-width: 1000px) {
  body {
    background:
      radial-gradient(circle at calc(100% - 40px) 40px, var(--circle) 259.5px, transparent 260.5px)
        fixed,
      radial-gradient(circle at 80px calc(100% + 20px), var(--circle) 279.5px, transparent 280.5px)
        fixed;
  }
  .page {
    display: grid;
    grid-template-columns: 320px minmax(0, 1fr);
    align-items: start;
    column-gap: 56px;
    max-width: 1000px;
    padding: 40px 24px;
  }
  header {
    position: sticky;
    top: 56px;
    margin-top: 16px;
  }
  header h1 {
    font-size: 2.75rem;
  }
  .summary {
    flex-direction: column;
    margin-top: 10px;
    font-size: 1rem;
  }
  .overline {
    margin-top: 32px;
  }
  footer {
    grid-column: 2;
  }
}

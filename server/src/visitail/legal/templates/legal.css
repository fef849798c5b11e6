header,
main,
footer {
  max-width: 680px;
  margin: auto;
  padding: 20px 16px 0;
}

main {
  display: grid;
  gap: 16px;
}

footer {
  padding: 24px 16px 40px;
  text-align: center;
}

h1 {
  margin-top: 20px;
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.15;
}

h2 {
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 1.3;
}

a {
  color: var(--accent-text);
  font-weight: 700;
}

nav {
  display: flex;
  gap: 6px;
  margin-top: 16px;
}
nav a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 15px;
  border: 2px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  font-size: 0.9375rem;
  text-decoration: none;
}
nav a[aria-current] {
  border-color: var(--accent-fill);
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.1875rem;
  font-weight: 800;
}

.revision-date {
  margin-top: 6px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.card {
  padding: clamp(18px, 5vw, 32px);
}
.card :is(p, li) {
  margin-top: 10px;
}
.card h2:not(:first-child) {
  margin-top: 24px;
  padding-top: 24px;
  border-top: 2px solid var(--border);
}
.card ul {
  padding-left: 20px;
  list-style: disc;
}
.card ::marker {
  color: var(--accent-text);
}

.highlights {
  border-color: var(--tinted-border);
  background: var(--accent-soft-fill);
  font-weight: 600;
}

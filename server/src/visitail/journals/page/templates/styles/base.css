@font-face {
  font-family: Nunito;
  font-weight: 400 800;
  font-display: swap;
  src: url(/static/nunito-latin.woff2) format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

html {
  --page: var(--tinted-surface);
  --circle: var(--accent-soft-fill);
  background: var(--page);
  color: var(--text);
  font:
    100% / 1.5 Nunito,
    ui-rounded,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

body {
  min-height: 100vh;
  background: radial-gradient(
      circle at calc(100% - 30px) 50px,
      var(--circle) 139.5px,
      transparent 140.5px
    )
    no-repeat top / 100% 200px;
}

ul {
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: currentColor;
}

.card {
  padding: 14px;
  border: 2px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: var(--accent-fill);
  color: var(--on-accent-fill);
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid var(--tone-border);
  border-radius: 16px;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.35;
}
.banner strong {
  display: block;
  font-size: 0.9375rem;
  font-weight: 800;
}
.banner .icon {
  width: 24px;
  height: 24px;
}

.live-dot {
  flex: none;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: currentColor;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 28px 24px 36px;
  text-align: center;
}
.notice > svg {
  width: 240px;
  color: var(--accent-fill);
  max-width: 100%;
  height: auto;
  margin-bottom: 8px;
}
.notice :is(h1, h2) {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  text-wrap: balance;
}
.notice p {
  max-width: 20rem;
  color: var(--secondary-text);
  text-wrap: balance;
}
.notice .button {
  margin-top: 12px;
}

.unavailable {
  display: grid;
  align-content: center;
  max-width: 460px;
  min-height: 92vh;
  margin: auto;
  padding: 20px;
}

@media (prefers-color-scheme: dark) {
  html {
    --page: #121212;
    --circle: var(--tinted-surface);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .live-dot {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.35;
  }
}

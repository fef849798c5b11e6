html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

:is(input, textarea):focus {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone's scroll bars take no width. */
div {
  scrollbar-width: none;
}

.development-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  background: #e8e2e5;
}

.phone-frame {
  flex: none;
  width: min(390px, 100vw);
  height: min(844px, 96vh);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 12px 48px #2d1b2733;
}

.outcome-panel,
.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  color: #2d1b27;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

:is(.outcome-panel, .system-sheet) :is(h2, p) {
  margin: 0;
  overflow-wrap: anywhere;
}

.outcome-panel {
  width: 260px;
}

.outcome-panel label {
  display: flex;
  justify-content: space-between;
}

.outcome-panel select {
  width: 130px;
}

.system-sheet-backdrop {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: #0008;
}

.system-sheet {
  box-sizing: border-box;
  width: min(100%, 440px);
  max-height: 92vh;
  padding: 20px;
  border-radius: 20px 20px 0 0;
  background: #fff;
}

.system-sheet:has(iframe) {
  width: min(100%, 820px);
}

.system-sheet img {
  min-height: 0;
  object-fit: contain;
}

.system-sheet iframe {
  height: 70vh;
  border: 1px solid #ddd;
}

.system-sheet button {
  flex: none;
  min-height: 44px;
}

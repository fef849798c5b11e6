html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border: 0;
  background: #000;
  color: #fff;
}
.viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}
.viewer :focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px;
  line-height: 1.3;
  text-align: center;
}
.viewer-bar span {
  display: block;
  color: #c9c0c5;
  font-size: 0.8125rem;
}

.viewer-track {
  display: flex;
  overflow: auto hidden;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
  margin-bottom: 76px;
}
.viewer-track img {
  flex: none;
  width: 100%;
  height: 100%;
  background: no-repeat center / contain;
  object-fit: contain;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.viewer-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: #2b2629;
  color: inherit;
  font-size: 21px;
  cursor: pointer;
}
.viewer-button:active {
  background: #4a4246;
}
.viewer-button[aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}

.viewer-previous,
.viewer-next {
  --inset: calc(50% - 56px);
  position: absolute;
  bottom: 16px;
}
.viewer-previous {
  left: var(--inset);
}
.viewer-next {
  right: var(--inset);
}

@media (orientation: landscape) {
  .viewer-track {
    margin-bottom: 12px;
  }
  .viewer-previous,
  .viewer-next {
    --inset: 12px;
    bottom: calc(50% - 50px);
  }
}

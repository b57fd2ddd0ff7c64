html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

#root:empty::before {
  content: 'Opening your wardrobe…';
  flex: 1;
  display: grid;
  place-items: center;
  font: 16px system-ui;
  color: #69655d;
  background: #fbfaf7;
}

:root {
  --top-inset: 50px;
  --bottom-inset: 28px;
  --system-bar-color: #1b1a18;
}

:root[data-theme='dark'] {
  --system-bar-color: #f4f1ea;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

/* react-native-safe-area-context measures an element that is padded by env(safe-area-inset-*). */
body > [style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* A phone marks the focused field with the caret alone. */
input,
textarea {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  inset-inline: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: var(--system-bar-color);
  pointer-events: none;
}

.status-bar {
  top: 0;
  box-sizing: border-box;
  height: var(--top-inset);
  padding: calc((var(--top-inset) - 20px) / 4) calc(var(--top-inset) * 0.64) 0
    calc(var(--top-inset) * 0.88);
  gap: 0.4em;
  font:
    clamp(12px, var(--top-inset) / 3, 15px) Inter_600SemiBold,
    system-ui;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
}

.status-bar svg {
  height: 1.1em;
}

.home-indicator {
  bottom: 0;
  height: calc(var(--bottom-inset) * 0.75);
  justify-content: center;
}

.home-indicator::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

body:has(> .phone-frame) {
  display: grid;
  place-items: center;
  margin: 0;
  background: #d9d6cf;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 9px #1b1a18,
    0 24px 64px #1b1a1859;
}

@media (max-height: 740px) {
  .phone-frame {
    border-radius: 16px;
  }
}

/* Gesture Handler's web build blocks touch scrolling on the whole checklist, not only its handles. */
[style*='touch-action']:has([aria-label^='Options for ']) {
  touch-action: pan-y !important;
}

[aria-label^='Options for '] {
  touch-action: none !important;
}

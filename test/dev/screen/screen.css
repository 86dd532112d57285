.app-window {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  isolation: isolate;
}
.app-window[data-foreground='false'],
.app-window[data-foreground='false'] * {
  visibility: hidden !important;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that uses it. */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding: 40px 0 24px !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10001;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  color: #fff;
  font: var(--dev-font);
  font-weight: 600;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 40px;
  padding: 0 28px;
}
.gesture-bar {
  width: 112px;
  height: 4px;
  margin: 0 auto 8px;
  border-radius: 2px;
  background: currentColor;
}

.launcher {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 8px;
  justify-content: center;
  align-items: center;
  padding: 48px;
  background: linear-gradient(160deg, #232a5c, #0d2f3a);
  color: #fff;
  font: var(--dev-font);
  text-align: center;
}
.launcher time {
  font-size: 48px;
  font-weight: 300;
}

.system-dialog {
  width: 264px;
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: var(--dev-surface);
  color: var(--dev-ink);
  font: var(--dev-font);
  text-align: center;
}
.system-dialog::backdrop {
  background: #0008;
}
.system-dialog h2 {
  margin: 0;
  font-size: 18px;
}
.system-dialog .dev-button,
.launcher .dev-button {
  width: 100%;
  min-height: 48px;
  margin-top: 6px;
}

/* React Navigation hides a covered screen with display: none, which resets a list's scroll
   position. A phone keeps the layout. */
.app-window [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

:root {
  color-scheme: light dark;
  --dev-page: light-dark(#e9eaee, #1c1e24);
  --dev-surface: light-dark(#ffffff, #2a2d35);
  --dev-ink: light-dark(#16181d, #f2f3f5);
  --dev-muted: light-dark(#565b66, #b0b5c0);
  --dev-line: light-dark(#cfd2d9, #474b57);
  --dev-accent: light-dark(#2f3fb0, #a5b0ff);
  --dev-font: 14px/1.45 system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

.startup-message {
  margin: auto;
  padding: 24px;
  color: var(--dev-muted);
  font: var(--dev-font);
  text-align: center;
}

.frame-layout {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: center;
  padding: 0 24px;
  background: var(--dev-page);
}

#phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #08090b;
  border-radius: 44px;
  box-shadow:
    0 0 0 1px var(--dev-line),
    0 12px 32px #0003;
}

#panel-slot {
  flex: 0 1 780px;
  min-width: 0;
  height: min(864px, 100vh - 20px);
  overflow-y: auto;
}

.panel {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: flex-start;
  color: var(--dev-ink);
  font: var(--dev-font);
}
.panel-column {
  flex: 1 1 320px;
  min-width: 0;
  border-radius: 12px;
  background: var(--dev-surface);
}
.panel-section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  padding: 14px 16px;
}
.panel-section + .panel-section {
  border-top: 1px solid var(--dev-page);
}
.panel-section header {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  width: 100%;
}
.panel-section h2 {
  margin: 0 0 2px;
  font-size: 15px;
}
.panel-hint {
  margin: 0;
  color: var(--dev-muted);
  font-size: 13px;
}
.panel-field {
  display: grid;
  gap: 2px;
  width: 100%;
  color: var(--dev-muted);
  font-size: 12px;
}
.panel-field :is(input, textarea) {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--dev-line);
  border-radius: 8px;
  background: none;
  color: var(--dev-ink);
  font: var(--dev-font);
  resize: vertical;
}
.panel-checkbox {
  display: flex;
  gap: 4px;
  align-items: center;
  min-height: 32px;
  margin-right: 8px;
  accent-color: var(--dev-accent);
  cursor: pointer;
}

.dev-button {
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--dev-line);
  border-radius: 8px;
  background: var(--dev-surface);
  color: var(--dev-ink);
  font: var(--dev-font);
  font-size: 13px;
  cursor: pointer;
}
.dev-button:enabled:hover {
  border-color: var(--dev-accent);
  box-shadow: inset 0 0 0 1px var(--dev-accent);
}
.dev-button:active,
.dev-button:disabled {
  opacity: 0.45;
}
.dev-button:disabled {
  cursor: default;
}
.dev-button.deliver {
  width: 100%;
  min-height: 44px;
  margin-top: 4px;
  font-size: 15px;
  font-weight: 600;
}
.dev-button[data-primary='true'] {
  border: 0;
  background: var(--dev-accent);
  color: var(--dev-surface);
}

.notification {
  position: relative;
  display: flex;
  flex: 1 1 100%;
  flex-wrap: wrap;
  gap: 8px 6px;
  padding: 12px;
  border-radius: 12px;
  background: var(--dev-page);
}
.notification-body,
.notification-dismiss {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.notification-body {
  display: grid;
  width: 100%;
  padding: 0 24px 0 0;
  text-align: left;
}
.notification-dismiss {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 32px;
  height: 32px;
  font-size: 18px;
}

.drawer {
  position: fixed;
  inset: 0;
  z-index: 10002;
  display: grid;
  gap: 12px;
  align-content: start;
  overflow-y: auto;
  padding: 12px;
  background: var(--dev-page);
}
.drawer-handle {
  position: fixed;
  top: 45%;
  left: 0;
  z-index: 10002;
  width: 14px;
  height: 64px;
  padding: 0;
  border: 0;
  background: linear-gradient(to right, var(--dev-line) 5px, transparent 5px);
  cursor: pointer;
}

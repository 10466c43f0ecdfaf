/* A phone draws no scrollbar track. */
.phone * {
  scrollbar-width: none;
}

/* React Native for Web places a modal at z-index 9999. */
.status-bar,
.home-indicator,
.banners {
  position: fixed;
  z-index: 10000;
}

.preview-ui .status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 6px 28px 0 40px;
  background: none;
  font: 16px var(--bold);
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.banners {
  inset: 52px 10px auto;
  display: grid;
  gap: 8px;
}
.banners .notification {
  padding: 12px 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--fill),
    0 10px 36px rgb(0 0 0 / 28%);
}
.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px 4px;
  align-items: start;
}
.notification .button-row {
  grid-column: 1 / -1;
}
.preview-ui .notification-content {
  display: grid;
  gap: 2px;
  min-height: 48px;
  padding: 0;
  background: none;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.notification-content small {
  font-size: 12px;
}
.preview-ui .notification-close {
  width: 48px;
  height: 48px;
  margin: -10px -10px 0 0;
  background: none;
  color: var(--muted);
  font-size: 22px;
}

.system-sheet {
  width: 100%;
  max-width: none;
  max-height: 92%;
  margin: auto 0 0;
  padding: 22px 16px 34px;
  border: 0;
  border-radius: 26px 26px 0 0;
  background: var(--surface);
}
.system-sheet[open] {
  display: grid;
  gap: 8px;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-sheet header {
  margin-bottom: 8px;
  text-align: center;
  overflow-wrap: anywhere;
}
.system-sheet h2 {
  font-size: 18px;
}
.system-sheet .document {
  display: flex;
  height: 52vh;
  overflow: hidden;
  border: 1px solid var(--fill);
  border-radius: 12px;
}
.system-sheet input[type='file'] {
  position: absolute;
  width: 1px;
  height: 1px;
  opacity: 0;
}
.system-sheet:has(.panel) {
  padding-top: 16px;
  background: var(--background);
}

.system-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--fill);
  color: var(--text);
  font: 22px var(--bold);
}

.startup-error {
  display: grid;
  gap: 12px;
  margin: auto;
  padding: 24px;
  white-space: pre-line;
}

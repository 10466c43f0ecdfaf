.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 44px;
  padding: 0 32px;
  background: var(--desk);
}
.preview-ui .phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 48px;
  background: var(--background);
  box-shadow:
    0 0 0 9px #111716,
    0 0 0 10.5px #4a5452,
    0 24px 64px rgb(0 0 0 / 30%);
}
.desk aside {
  flex: 0 1 720px;
  max-height: 100vh;
  padding: 24px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.desk aside > header {
  margin-bottom: 14px;
}
.desk h1 {
  font-size: 24px;
}

.panel {
  columns: 285px;
  column-gap: 12px;
  font-size: 14px;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px 16px;
  border-radius: 18px;
  background: var(--surface);
  break-inside: avoid;
}
.panel h2 {
  font-size: 16px;
}
.preview-ui .panel .button {
  min-height: 36px;
  padding: 0 10px;
  border-radius: 10px;
}
.panel .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
.panel :is(select, input[type='datetime-local']) {
  min-height: 32px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--fill);
}
.panel select {
  flex: none;
  width: 142px;
}
.panel .checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
  cursor: pointer;
}
.panel .checkbox input {
  flex: none;
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--accent);
}
.panel .checkbox-grid {
  display: grid;
  grid-template-columns: auto auto;
  gap: 2px 8px;
}
.panel ul {
  display: grid;
  gap: 10px;
  max-height: 220px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.panel .pending-notification {
  display: grid;
}

@media (width < 760px) {
  .desk {
    padding: 0;
  }
  .desk aside {
    display: none;
  }
  .preview-ui .phone-frame {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}

.panel ul:empty {
  display: none;
}

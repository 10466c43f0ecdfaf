@font-face {
  font-family: Figtree_400Regular;
  src: url('/dist/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree_500Medium;
  src: url('/dist/Figtree_500Medium.ttf');
}
@font-face {
  font-family: Figtree_600SemiBold;
  src: url('/dist/Figtree_600SemiBold.ttf');
}
@font-face {
  font-family: Figtree_700Bold;
  src: url('/dist/Figtree_700Bold.ttf');
}
@font-face {
  font-family: Figtree_800ExtraBold;
  src: url('/dist/Figtree_800ExtraBold.ttf');
}

:root {
  --desk: light-dark(#e4e2da, #070a0a);
  --background: light-dark(#f6f4ef, #0e1413);
  --surface: light-dark(#ffffff, #1a2221);
  --fill: light-dark(#efede7, #26302e);
  --text: light-dark(#16211f, #eff3f1);
  --muted: light-dark(#56625f, #a3b0ac);
  --accent: light-dark(#0b6e66, #5fd0c0);
  --on-accent: light-dark(#ffffff, #05231f);
  --regular: Figtree_500Medium, system-ui, sans-serif;
  --bold: Figtree_700Bold, system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--background);
}
#root {
  display: flex;
}

.preview-ui {
  color: var(--text);
  font: 15px/1.35 var(--regular);
}
.preview-ui,
.preview-ui * {
  box-sizing: border-box;
}
.preview-ui :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
.preview-ui :is(h1, h2, strong) {
  font-family: var(--bold);
  font-weight: normal;
}
.preview-ui :is(button, select, input) {
  border: 0;
  color: inherit;
  font: inherit;
}
.preview-ui :is(button, select):enabled {
  cursor: pointer;
}
.preview-ui :focus-visible,
.preview-ui .button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.preview-ui .muted {
  color: var(--muted);
}
.preview-ui .button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--fill);
  font-family: var(--bold);
  cursor: pointer;
}
.preview-ui .button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.preview-ui .button:active {
  opacity: 0.7;
}
.preview-ui .button:disabled {
  opacity: 0.45;
  cursor: default;
}
.preview-ui .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.preview-ui .button-row > * {
  flex: 1 0 auto;
}

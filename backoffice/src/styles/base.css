*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 14px/20px var(--el-font-family);
  -webkit-font-smoothing: antialiased;
}

button,
input,
textarea {
  font-family: inherit;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h2 {
  font-size: 16px;
  line-height: 24px;
}

h3 {
  font-size: 14px;
}

ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:not(.el-button, .block-link):hover {
  text-decoration: underline;
}

:is(a, button):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

a.card:hover {
  border-color: var(--primary);
}

.padded {
  padding: 16px 20px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row > .push-right,
.push-right {
  margin-left: auto;
}

.field-grid {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  column-gap: 12px;
}

.list-row {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 14px;
  border-bottom: 1px solid var(--border);
  color: var(--text);
  font-weight: 500;
}

a.list-row:is(:hover, :focus-visible) {
  outline-offset: -2px;
  background: var(--surface-variant);
}

.muted {
  color: var(--text-variant);
  font-size: 13px;
  font-weight: 400;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cash {
  color: var(--warning);
  font-weight: 600;
}

.tone-neutral {
  background: var(--surface-variant);
  color: var(--text-variant);
}

.tone-success {
  background: var(--success-container);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

.tone-info {
  background: var(--info-container);
  color: var(--info);
}

.tone-tertiary {
  background: var(--tertiary-container);
  color: var(--tertiary);
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: var(--paper);
  }

  .screen-only {
    display: none !important;
  }
}

@page {
  margin: 10mm;
}

/* Element defaults, text and layout utilities. */

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.45 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  word-spacing: 0.06em;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
figure,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 700;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
img {
  max-width: 100%;
}
code {
  font: inherit;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--border);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}

.caption {
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 500;
}
.muted {
  color: var(--muted-text);
}
.text-success {
  color: var(--success);
}
.text-center {
  text-align: center;
}
.multiline {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.nowrap {
  white-space: nowrap;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.amount {
  font-size: 2.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack-tight {
  gap: 4px;
}
.stack-centered {
  align-items: center;
  text-align: center;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.cluster-spread {
  justify-content: space-between;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 16px;
  align-items: start;
}

.public-page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(24px, 10vh, 96px) 20px 40px;
}

.public-page > .brand {
  align-self: center;
}

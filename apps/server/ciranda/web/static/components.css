/* Components of every server-rendered page. The macros in templates/web/macros.html emit these classes. */

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.mark {
  width: 30px;
  height: 30px;
  fill: var(--primary);
}
.mark-accent {
  fill: var(--accent);
}

.card {
  min-width: 0;
  padding: 20px 24px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--full-radius);
  background: var(--muted);
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--field-radius);
  background: var(--muted);
}
.notice > .icon {
  margin-top: 1px;
}

.tone-primary {
  background: var(--primary-soft);
  color: var(--primary);
}
.tone-success {
  background: var(--success-soft);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-soft);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: var(--full-radius);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.86);
}
.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.45;
  pointer-events: none;
}
.button > .icon {
  width: 18px;
  height: 18px;
}
.button-secondary {
  background: var(--primary-soft);
  color: var(--primary);
}
.button-danger {
  background: var(--danger-soft);
  color: var(--danger);
}
.button-large {
  min-height: 52px;
}
.button-icon {
  flex: none;
  width: 44px;
  padding: 0;
  background: transparent;
  color: var(--text);
}
.button-icon:hover {
  background: var(--muted);
  filter: none;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label,
.field > span:first-child {
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, var(--muted-text) 45%, var(--surface));
  border-radius: var(--field-radius);
  background: var(--surface);
  resize: vertical;
}

/* The two gradients draw the arrow in the current text colour. */
.field select {
  padding-right: 36px;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 21px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 16px center / 5px 5px no-repeat,
    var(--surface);
  appearance: none;
}

.field :focus-visible {
  border-color: var(--primary);
  outline-width: 1px;
  outline-offset: 0;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}
::placeholder {
  color: var(--muted-text);
  opacity: 1;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}
.checkbox > input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

.details > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 20px;
  padding: 11px 0;
}
.card > .details:first-child > div:first-child {
  padding-top: 0;
}
.card > .details:last-child > div:last-child {
  padding-bottom: 0;
}
.details > div + div {
  border-top: 1px solid var(--border);
}
.details dt {
  flex: none;
  max-width: 50%;
  color: var(--muted-text);
}
.details dd {
  min-width: 0;
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

.table-card {
  padding: 4px 12px;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 12px;
  text-align: left;
}
.table :is(th, td).numeric {
  text-align: right;
}
.table th {
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.table td {
  border-top: 1px solid var(--border);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 56px 20px;
  text-align: center;
}
.empty-state > p {
  max-width: 380px;
  color: var(--muted-text);
}
.empty-state > .button {
  margin-top: 14px;
}
.empty-state-art {
  display: grid;
  place-items: center;
  margin-bottom: 14px;
  color: var(--primary);
}
.empty-state-art > * {
  grid-area: 1 / 1;
}
.empty-state-art .mark {
  width: 120px;
  height: 120px;
  fill: var(--primary-soft);
}
.empty-state-art .icon {
  width: 32px;
  height: 32px;
  stroke-width: 1.75;
}

.qr-code {
  display: inline-block;
  padding: 12px;
  border-radius: var(--field-radius);
  background: #ffffff;
  line-height: 0;
}

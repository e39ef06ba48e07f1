/* The console's frame and the components that only the console uses. */

.console {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 28px 14px 16px;
  overflow-y: auto;
}
.sidebar-brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 14px;
}
.sidebar-brand:hover {
  text-decoration: none;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}
.navigation h2 {
  padding: 16px 14px 6px;
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 500;
}
.navigation h2:first-child {
  padding-top: 0;
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px 0 14px;
  border-radius: var(--full-radius);
  color: var(--text);
  white-space: nowrap;
}

.navigation a > .icon {
  color: var(--muted-text);
}
.navigation a:hover {
  background: var(--muted);
  text-decoration: none;
}
.navigation a[aria-current],
.navigation a[aria-current] > .icon {
  background: var(--primary-soft);
  color: var(--primary);
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: var(--full-radius);
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  text-align: center;
}

.operator {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 0 0 6px;
  border-top: 1px solid var(--border);
}

.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1240px;
  margin: 0 auto;
  padding: 28px 32px 32px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-height: 44px;
}
.page-header > h1 {
  min-width: 0;
}
.page-header > .button-icon {
  margin: 0 -4px 0 -12px;
}
.page-actions {
  margin-left: auto;
}

/* A main column with a narrower one beside it. */
.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 20px;
  align-items: start;
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.person > div {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}
.table .person {
  min-width: 190px;
}
.person a {
  color: var(--text);
}

/* The row's primary link covers the row, so a click anywhere on it opens the record. */
.table tr {
  position: relative;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.row-link {
  color: var(--text);
}
.row-link:hover {
  text-decoration: none;
}
.table tr:has(.row-link):hover > td {
  background: var(--background);
}
.table td.nowrap > .badge {
  margin-left: 6px;
}
.table td :is(a:not(.row-link), button) {
  position: relative;
  z-index: 1;
}

.chip {
  display: inline-flex;
  align-items: center;
  min-height: 40px;
  padding: 0 16px;
  border-radius: var(--full-radius);
  background: var(--muted);
  color: var(--text);
  font-size: 0.875rem;
}
.chip:hover {
  background: var(--border);
  text-decoration: none;
}
.chip[aria-current] {
  background: var(--text);
  color: var(--background);
}

.search {
  display: flex;
  gap: 8px;
  max-width: 560px;
}
.search > label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding: 0 16px;
  border-radius: var(--full-radius);
  background: var(--muted);
  color: var(--muted-text);
}
.search > label:focus-within {
  outline: 2px solid var(--primary);
}
.search input {
  width: 100%;
  min-height: 44px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
}

.filters {
  align-items: end;
}
.filters > .field {
  flex: 0 1 240px;
}
.pagination {
  justify-content: flex-end;
}

/* A cell that takes the remaining width and cuts its text to one line. */
.preview {
  width: 55%;
  max-width: 0;
  min-width: 200px;
}
.preview > p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stat-value {
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.photo {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.photo img {
  display: block;
  width: 100%;
  height: 300px;
  border-radius: var(--field-radius);
  background: var(--muted);
  object-fit: contain;
}

@media (max-width: 1100px) {
  .split {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 800px) {
  .console {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar {
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar-content {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px 6px;
  }
  .navigation {
    position: relative;
    flex: 1 0 100%;
    flex-direction: row;
    order: 1;
    overflow-x: auto;
  }
  .navigation h2,
  .operator .person {
    display: none;
  }
  .operator {
    padding: 0;
    border: 0;
  }
  .page {
    padding: 20px;
  }
}

@media print {
  .console {
    display: block;
  }
  .sidebar,
  .page-header,
  .notice {
    display: none;
  }
}

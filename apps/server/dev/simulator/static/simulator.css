.simulator-header,
.simulator-sections {
  max-width: 1400px;
  margin: 0 auto;
  padding: 20px;
}
.simulator-header {
  display: grid;
  gap: 16px;
  padding-bottom: 0;
}
.simulator-header a.badge {
  padding: 6px 14px;
}
.simulator-sections {
  columns: 380px;
  column-gap: 16px;
}
.simulator-sections .card {
  margin-bottom: 16px;
  break-inside: avoid;
}
.simulator-sections > :target > .card {
  border-color: var(--primary);
}
.section-header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.action {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 10px;
}
.action + .action {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.action > .field {
  flex: 1 1 140px;
}
.action > output {
  flex-basis: 100%;
  min-width: 0;
}
.message-list {
  max-height: 320px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.message-list > li {
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

main.container {
  padding-block: 24px 64px;
}

h1 + .secondary {
  margin-top: 4px;
}

main > h2 {
  margin-top: 12px;
}

h1,
.user-text,
.user-link,
.row-link {
  overflow-wrap: anywhere;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  gap: 16px;
}

.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.site-header .wordmark {
  margin-right: auto;
}

.moderator {
  margin-right: 8px;
}

.tabs {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 4px;
  margin-top: 12px;
  padding: 4px;
  border-radius: 28px;
  background: var(--border);
}

.tabs a {
  padding: 10px 4px;
  border-radius: 24px;
  color: var(--text-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.tabs a:hover {
  background: var(--surface);
}

.tabs a[aria-current] {
  background: var(--background);
  color: var(--primary);
}

.notice {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 14px;
  outline: none;
  color: var(--success);
  font-weight: 600;
}

.error {
  color: var(--error);
}

.card {
  padding: 20px;
  border-radius: 24px;
  background: var(--surface);
}

.item {
  display: flex;
  align-items: start;
  gap: 20px;
}

.item > .stack {
  flex: 1;
  gap: 12px;
}

.photos {
  display: grid;
  flex: 0 0 220px;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.photos a:first-child {
  grid-column: 1 / -1;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
  background: var(--border);
  object-fit: contain;
}

.byline {
  flex-wrap: nowrap;
  gap: 12px;
}

.avatar,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--border);
  font-family: var(--display-font);
  object-fit: cover;
}

.thumbnail {
  width: 56px;
  height: 56px;
  border-radius: 12px;
}

.user-link {
  color: var(--text-primary);
  font-weight: 600;
  text-decoration-color: var(--text-secondary);
}

.user-text {
  white-space: pre-line;
  unicode-bidi: isolate;
}

.tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.tag.alert {
  background: var(--error);
  color: var(--on-primary);
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--primary);
}

.reports {
  padding: 12px 16px 4px;
  border-radius: 16px;
  background: var(--background);
}

.reports summary {
  padding-block: 10px;
  cursor: pointer;
}

.rows {
  padding: 0;
  list-style: none;
}

.rows > li {
  padding-block: 10px;
}

.rows > li + li {
  border-top: 1px solid var(--border);
}

.card.rows {
  padding: 8px 20px;
}

.row-link {
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}

.row-link::after {
  content: '›' / '';
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 1.5rem;
}

.row-link:hover strong {
  color: var(--primary);
}

.rank {
  flex: none;
  min-width: 28px;
  font: 1.25rem var(--display-font);
  text-align: center;
}

.pager {
  justify-content: center;
  gap: 16px;
}

.card.secondary {
  border-radius: 16px;
  padding-block: 16px;
}

.empty {
  padding-block: 40px;
  color: var(--text-secondary);
  text-align: center;
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: start;
}

.field > * {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font:
    400 1rem/1.5 Inter,
    system-ui,
    sans-serif;
  resize: vertical;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 44px;
  min-height: 48px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.search {
  align-items: end;
  justify-content: space-between;
  gap: 8px 16px;
}

.search .field {
  flex: 1 1 300px;
}

.confirmation[open] {
  width: 100%;
}

.confirmation > .stack {
  align-items: start;
  gap: 12px;
  margin-top: 8px;
  padding: 16px;
  border: 1px solid var(--error);
  border-radius: 16px;
  background: var(--background);
}

.table {
  overflow-x: auto;
  border-radius: 24px;
  background: var(--surface);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

th,
td {
  height: 49px;
  padding: 0 20px;
  text-align: start;
}

th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

td {
  border-top: 1px solid var(--border);
}

.highlighted {
  background: var(--primary-container);
}

.voter {
  display: flex;
  align-items: center;
}

.container.message {
  justify-content: center;
  max-width: 440px;
  min-height: 100svh;
  text-align: center;
}

.message .mascot {
  align-self: center;
}

@media (max-width: 640px) {
  .moderator {
    display: none;
  }

  .tabs {
    grid-template-columns: repeat(3, 1fr);
  }

  .card,
  .card.rows {
    padding-inline: 16px;
  }

  .item {
    flex-direction: column;
    align-items: stretch;
    gap: 16px;
    padding-block: 16px;
  }

  .photos {
    flex: none;
  }

  /* Each row becomes a block, in which the cells carry their own labels. */
  thead {
    display: none;
  }

  tr {
    display: block;
    padding: 0 16px 12px;
  }

  tr + tr {
    border-top: 1px solid var(--border);
  }

  td {
    display: block;
    height: auto;
    padding: 0;
    border: 0;
    white-space: normal;
  }

  td[data-label]::before {
    content: attr(data-label);
    display: inline-block;
    width: 7.5rem;
    color: var(--text-secondary);
  }

  .voter {
    min-height: 48px;
  }
}
